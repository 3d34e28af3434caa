import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { ProgressBar } from '@/core/components/progress-bar';
import { formatTimer } from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatKm } from '@/core/format/numbers';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLeg } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { useWalkClock } from '../../use-walk-clock';

interface LegTimerProps {
  readonly challenge: Challenge;
}

export function LegTimer({ challenge }: LegTimerProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const { isShort } = useScreenSize();
  const movingSec = useWalkClock(challenge, (now) =>
    millisecondsToSeconds(calculateMovingMs(challenge, now))
  );

  const { distanceKm, via, to } = getLeg(challenge, challenge.legsDone);
  const minutes = estimateMinutes(distanceKm);
  const pausedText =
    challenge.status === 'paused' && t('challenge.status.paused');
  const estimateText = joinPhrases([
    t('rail.legEstimate', { km: formatKm(distanceKm), minutes }),
    via && t('rail.via', { station: getStationName(via.id) }),
  ]);
  // Whole minutes, so that a screen reader does not repeat the label every second.
  const timeLabel = t('activeWalk.timerLabel', {
    count: secondsToMinutes(movingSec),
  });

  return (
    <Column
      accessible
      role="timer"
      aria-label={joinPhrases([timeLabel, pausedText, estimateText])}
      gap={isShort ? 'xxs' : 'sm'}
      style={styles.timer}
    >
      <AppText
        variant={isShort ? 'station' : 'timer'}
        color={pausedText ? 'textSecondary' : 'text'}
        isTabular
      >
        {formatTimer(movingSec)}
      </AppText>
      <View style={styles.progress}>
        <ProgressBar
          fraction={movingSec / (minutes * 60)}
          color={to.line.colorHex}
        />
      </View>
      <Row justify="center" style={styles.caption}>
        {pausedText && (
          <AppText variant="subhead" weight="bold">
            {pausedText}
          </AppText>
        )}
        <AppText
          variant={isShort ? 'footnote' : 'subhead'}
          color="textSecondary"
          align="center"
        >
          {estimateText}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  progress: { width: '54%' },
  caption: { flexWrap: 'wrap', columnGap: spacing.sm },
});
