import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { joinPhrases } from '@/core/format/join-phrases';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';

import type { TimerFixFlow } from '../../use-timer-fix';
import { useWalkClock } from '../../use-walk-clock';
import { useBreakText, useLegEstimateLines } from './_use-leg-texts';

interface TimerButtonProps {
  readonly challenge: Challenge;
  readonly timerFix: TimerFixFlow;
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Gives a timer its accessible name, and opens Fix the timer. */
export function TimerButton({
  challenge,
  timerFix,
  style,
  children,
}: TimerButtonProps): ReactNode {
  const { t } = useTranslation();
  const estimateLines = useLegEstimateLines(challenge);
  const breakText = useBreakText(challenge);
  // Whole minutes, so that a screen reader does not repeat the label every second.
  const minutes = useWalkClock(challenge, (now) =>
    millisecondsToMinutes(calculateMovingMs(challenge, now))
  );
  const label = joinPhrases([
    t('activeWalk.timerLabel', { count: minutes }),
    challenge.status === 'paused' && t('challenge.status.paused'),
    breakText,
    ...estimateLines,
    timerFix.isOverdue && t('activeWalk.overdue'),
  ]);

  return (
    <AppPressable
      label={label}
      accessibilityHint={t('corrections.fixTimer')}
      onPress={timerFix.openSheet}
      style={style}
    >
      {children}
    </AppPressable>
  );
}
