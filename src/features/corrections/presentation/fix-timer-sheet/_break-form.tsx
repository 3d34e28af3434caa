import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { FormError } from '@/core/components/form-error';
import type { Command } from '@/features/challenges/domain/commands/command';
import type { Walk } from '@/features/challenges/domain/walk';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLeg } from '@/features/rail/domain/route';

import {
  setMovingTime,
  suggestMovingSec,
  validateMovingTime,
} from '../../domain/moving-time';
import { DurationField } from '../duration-field';
import { SectionEnds } from '../section-ends';
import { useNow } from '../use-now';

interface BreakFormProps {
  readonly walk: Walk;
  readonly onSubmit: (command: Command) => Promise<void>;
}

export function BreakForm({ walk, onSubmit }: BreakFormProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { challenge } = walk;
  const [movingSec, setMovingSec] = useState(() =>
    suggestMovingSec(challenge, Date.now())
  );
  const { from, to, distanceKm } = getLeg(challenge, challenge.legsDone);
  const result = validateMovingTime(walk, movingSec, now);

  return (
    <>
      <SectionEnds from={from} to={to} />
      <AppText variant="subhead" color="textSecondary">
        {t('corrections.breakMessage', {
          minutes: estimateMinutes(distanceKm),
        })}
      </AppText>
      <DurationField
        label={t('corrections.movingTime')}
        defaultSec={movingSec}
        onChange={setMovingSec}
      />
      {result.isErr() && <FormError error={result.error} />}
      <Button
        label={t('corrections.setTimer')}
        isDisabled={result.isErr()}
        onPress={() => onSubmit(setMovingTime(challenge.id, movingSec))}
      />
    </>
  );
}
