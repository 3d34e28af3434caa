import LockIcon from 'lucide-static/icons/lock.svg';
import PlayIcon from 'lucide-static/icons/play.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonSize } from '@/core/components/button';
import { useIsLineLocked } from '@/features/billing/presentation/use-entitlement';
import { getLine } from '@/features/rail/domain/line';

import type { Challenge } from '../domain/challenge';
import { ChallengeActivator } from './challenge-activator';

const APPEARANCES = {
  locked: { labelKey: 'challenge.unlock', icon: LockIcon },
  running: { labelKey: 'challenge.backToWalk', icon: undefined },
  stopped: { labelKey: 'challenge.resume', icon: PlayIcon },
} as const;

interface ResumeButtonProps {
  readonly challenge: Challenge;
  readonly size?: ButtonSize;
}

/** Resumes the challenge and opens Active Walk, or opens Unlock if it is locked. */
export function ResumeButton({
  challenge,
  size,
}: ResumeButtonProps): ReactNode {
  const { t } = useTranslation();
  const line = getLine(challenge.lineId);
  const isLocked = useIsLineLocked(line);
  const timerState = challenge.status === 'walking' ? 'running' : 'stopped';
  const { labelKey, icon } = APPEARANCES[isLocked ? 'locked' : timerState];

  return (
    <ChallengeActivator line={line}>
      {({ requestResume }) => (
        <Button
          label={t(labelKey)}
          icon={icon}
          size={size}
          onPress={() => requestResume(challenge.id)}
        />
      )}
    </ChallengeActivator>
  );
}
