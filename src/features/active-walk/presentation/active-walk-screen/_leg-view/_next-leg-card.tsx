import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/flex';
import { formatDuration } from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatKm } from '@/core/format/numbers';
import { sizes, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Walk } from '@/features/challenges/domain/walk';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLeg } from '@/features/rail/domain/route';
import { StopBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { TimerFixFlow } from '../../use-timer-fix';
import { PauseStatus } from './_pause-status';
import { TimerButton } from './_timer-button';
import { TimerDigits } from './_timer-digits';
import { WalkTotals } from './_walk-totals';

interface NextLegCardProps {
  readonly walk: Walk;
  readonly timerFix: TimerFixFlow;
  /** False at large text, where the totals scroll with the arrival. */
  readonly hasTotals: boolean;
}

/** Keeps the next station, the timer and the totals visible below an arrival. */
export function NextLegCard({
  walk,
  timerFix,
  hasTotals,
}: NextLegCardProps): ReactNode {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useScreenSize();
  const { challenge } = walk;
  const { to, distanceKm } = getLeg(challenge, challenge.legsDone);
  const name = useRailNames().getStationName(to.station.id);
  const isPaused = challenge.status === 'paused';
  const caption = joinPhrases([
    t('rail.nextStation'),
    !(isNarrow && isPaused) &&
      t('units.distance', { km: formatKm(distanceKm) }),
    !isNarrow &&
      !isPaused &&
      formatDuration(minutesToSeconds(estimateMinutes(distanceKm)), t),
  ]);

  return (
    <Card
      style={[
        isShort ? styles.shortCard : styles.card,
        !hasTotals && styles.singleRow,
      ]}
    >
      <Row gap="sm">
        <StopBadge stop={to} size={isShort ? 'sm' : 'md'} />
        <Column
          flex={1}
          accessible
          role="group"
          aria-label={`${t('rail.nextStation')} ${name}`}
        >
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          <AppText variant={isNarrow ? 'subhead' : 'body'} weight="semibold">
            {name}
          </AppText>
        </Column>
        <TimerButton
          challenge={challenge}
          timerFix={timerFix}
          style={styles.timer}
        >
          <TimerDigits challenge={challenge} size="small" />
          {isPaused && (
            <PauseStatus
              challenge={challenge}
              variant="caption"
              justify="flex-end"
            />
          )}
        </TimerButton>
      </Row>
      {hasTotals && <WalkTotals walk={walk} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  shortCard: {
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs + spacing.xxs,
  },
  singleRow: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  timer: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '45%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
