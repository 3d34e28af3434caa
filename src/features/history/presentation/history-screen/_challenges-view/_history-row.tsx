import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/flex';
import { PillLabel } from '@/core/components/pill-label';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatInteger, formatKm } from '@/core/format/numbers';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { sumRecords } from '@/features/challenges/domain/totals';
import { countVisitedStations } from '@/features/challenges/domain/visits';
import type { Walk } from '@/features/challenges/domain/walk';
import { getLine } from '@/features/rail/domain/line';
import { getStopAfter } from '@/features/rail/domain/route';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { isSectionRoute } from '../../../domain/challenge-list';
import { formatWalkDates, formatWalkStatus } from '../../format-walk';
import { SwipeToDelete } from './_swipe-to-delete';

interface HistoryRowProps {
  readonly walk: Walk;
  readonly onDelete: () => void;
}

export function HistoryRow({ walk, onDelete }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName, getShortLineName, getLegName } = useRailNames();
  const { isNarrow, isLargeText } = useScreenSize();
  const detailVariant = isNarrow ? 'caption' : 'footnote';
  const { challenge, records } = walk;
  const line = getLine(challenge.lineId);
  const lineName = getLineName(line);
  const dates = formatWalkDates(walk, useLanguage());
  const section = isSectionRoute(challenge)
    ? getLegName({
        fromStationId: getStopAfter(challenge, 0).station.id,
        toStationId: getStopAfter(challenge, challenge.legsTotal).station.id,
      })
    : null;
  const status = formatWalkStatus(walk, t);
  const isCompleted = challenge.status === 'completed';
  const { km, kcal } = sumRecords(records);
  const totals = [
    t('units.stations', { count: countVisitedStations(records) }),
    t('units.distance', { km: formatKm(km) }),
    t('units.kcalEstimate', { kcal: formatInteger(kcal) }),
  ];
  const summary = joinPhrases(totals);

  return (
    <SwipeToDelete itemId={challenge.id} onDelete={onDelete}>
      {(isRevealed) => (
        <AppPressable
          disabled={isRevealed}
          label={[lineName, dates, status, section, summary]
            .filter((text) => text !== null)
            .join(', ')}
          accessibilityActions={[
            { name: 'delete', label: t('history.delete') },
          ]}
          onAccessibilityAction={onDelete}
          onPress={() => router.navigate(`/challenges/${challenge.id}`)}
        >
          <Card style={styles.card}>
            {!isLargeText && (
              <LineBadge line={line} size={isNarrow ? 'sm' : 'md'} />
            )}
            <Column flex={1} gap="xxs">
              <Row gap="xs" justify="space-between" style={styles.title}>
                <AppText weight="semibold" style={styles.name}>
                  {isNarrow ? getShortLineName(line) : lineName}
                </AppText>
                <PillLabel
                  text={status}
                  tone={isCompleted ? 'success' : 'neutral'}
                />
              </Row>
              {section !== null && (
                <AppText variant="subhead" weight="semibold">
                  {section}
                </AppText>
              )}
              <AppText variant={detailVariant} color="textSecondary">
                {dates}
              </AppText>
              <AppText variant={detailVariant}>
                {isLargeText ? totals.join('\n') : summary}
              </AppText>
            </Column>
          </Card>
        </AppPressable>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    boxShadow: 'none',
  },
  title: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
});
