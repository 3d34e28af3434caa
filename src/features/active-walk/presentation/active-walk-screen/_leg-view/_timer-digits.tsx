import { secondsToHours } from 'date-fns/secondsToHours';
import PencilIcon from 'lucide-static/icons/pencil.svg';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { formatTimer } from '@/core/format/durations';
import type { Challenge } from '@/features/challenges/domain/challenge';

import { useMovingSec } from '../../use-walk-clock';

/** From one hour, the extra digits need a smaller variant. */
const VARIANTS_BY_SIZE = {
  large: { minutes: 'timer', hours: 'station' },
  medium: { minutes: 'station', hours: 'title' },
  small: { minutes: 'heading', hours: 'heading' },
} as const;

interface TimerDigitsProps {
  readonly challenge: Challenge;
  readonly size: keyof typeof VARIANTS_BY_SIZE;
}

export function TimerDigits({ challenge, size }: TimerDigitsProps): ReactNode {
  const movingSec = useMovingSec(challenge);
  const { minutes, hours } = VARIANTS_BY_SIZE[size];

  return (
    <Row gap="xs">
      <AppText
        variant={secondsToHours(movingSec) > 0 ? hours : minutes}
        color={challenge.status === 'paused' ? 'textSecondary' : 'text'}
        isTabular
      >
        {formatTimer(movingSec)}
      </AppText>
      {size !== 'small' && (
        <Icon source={PencilIcon} size="sm" color="textSecondary" />
      )}
    </Row>
  );
}
