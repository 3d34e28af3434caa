import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { PillLabel } from '@/core/components/pill-label';
import { ProgressBar } from '@/core/components/progress-bar';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLeg } from '@/features/rail/domain/route';

import type { TimerFixFlow } from '../../use-timer-fix';
import { useMovingSec } from '../../use-walk-clock';
import { PauseStatus } from './_pause-status';
import { TimerButton } from './_timer-button';
import { TimerDigits } from './_timer-digits';
import { useLegEstimateLines } from './_use-leg-texts';

interface LegProgressProps {
  readonly challenge: Challenge;
}

interface LegTimerProps extends LegProgressProps {
  readonly timerFix: TimerFixFlow;
}

/** The moving time as a fraction of the leg's estimate. */
function LegProgress({ challenge }: LegProgressProps): ReactNode {
  const movingSec = useMovingSec(challenge);
  const { distanceKm, to } = getLeg(challenge, challenge.legsDone);
  const estimateSec = minutesToSeconds(estimateMinutes(distanceKm));

  return (
    <ProgressBar fraction={movingSec / estimateSec} color={to.line.colorHex} />
  );
}

/** The large timer, above the leg's estimate or the overdue hint. */
export function LegTimer({ challenge, timerFix }: LegTimerProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const estimateLines = useLegEstimateLines(challenge);
  const variant = isShort ? 'footnote' : 'subhead';

  return (
    <TimerButton
      challenge={challenge}
      timerFix={timerFix}
      style={[styles.timer, { gap: isShort ? spacing.xxs : spacing.sm }]}
    >
      <Column>
        <TimerDigits
          challenge={challenge}
          size={isShort ? 'medium' : 'large'}
        />
        {challenge.status === 'paused' ? (
          <PauseStatus challenge={challenge} variant={variant} />
        ) : (
          <LegProgress challenge={challenge} />
        )}
      </Column>
      {timerFix.isOverdue ? (
        <Row>
          <PillLabel text={t('activeWalk.overdue')} tone="strong" />
        </Row>
      ) : (
        <AppText variant={variant} color="textSecondary">
          {estimateLines.join('\n')}
        </AppText>
      )}
    </TimerButton>
  );
}

const styles = StyleSheet.create({
  timer: { flexShrink: 1 },
});
