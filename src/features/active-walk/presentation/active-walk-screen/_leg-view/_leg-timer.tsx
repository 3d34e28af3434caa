import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import PencilIcon from 'lucide-static/icons/pencil.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { PillLabel } from '@/core/components/pill-label';
import { ProgressBar } from '@/core/components/progress-bar';
import { formatTimer } from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatKm } from '@/core/format/numbers';
import { iconSizes, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { calculateMovingMs } from '@/features/challenges/domain/leg-timer';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLeg } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { useWalkClock } from '../../use-walk-clock';

interface LegTimerProps {
  readonly challenge: Challenge;
  readonly isOverdue: boolean;
  readonly onPress: () => void;
}

/** The running time. Pressing it opens Fix the timer. */
export function LegTimer({
  challenge,
  isOverdue,
  onPress,
}: LegTimerProps): ReactNode {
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
  const overdueText = isOverdue && t('activeWalk.overdue');
  // Whole minutes, so that a screen reader does not repeat the label every second.
  const timeLabel = t('activeWalk.timerLabel', {
    count: secondsToMinutes(movingSec),
  });

  return (
    <AppPressable
      label={joinPhrases([timeLabel, pausedText, estimateText, overdueText])}
      accessibilityHint={t('corrections.fixTimer')}
      onPress={onPress}
      style={[styles.timer, { gap: isShort ? spacing.xxs : spacing.sm }]}
    >
      <Row gap="sm" style={styles.digits}>
        <AppText
          variant={isShort ? 'station' : 'timer'}
          color={pausedText ? 'textSecondary' : 'text'}
          isTabular
        >
          {formatTimer(movingSec)}
        </AppText>
        <Icon source={PencilIcon} size="sm" color="textSecondary" />
      </Row>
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
        {overdueText ? (
          <PillLabel text={overdueText} tone="strong" />
        ) : (
          <AppText
            variant={isShort ? 'footnote' : 'subhead'}
            color="textSecondary"
            align="center"
          >
            {estimateText}
          </AppText>
        )}
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // The padding offsets the icon, so that the digits stay centred.
  digits: { paddingLeft: iconSizes.sm + spacing.sm },
  progress: { width: '54%' },
  caption: { flexWrap: 'wrap', columnGap: spacing.sm },
});
