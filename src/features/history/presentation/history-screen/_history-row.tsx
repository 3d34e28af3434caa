import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/flex';
import { formatDate } from '@/core/format/dates';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatInteger, formatKm } from '@/core/format/numbers';
import { useLanguage } from '@/core/i18n/use-language';
import { radii, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';
import { sumRecords } from '@/features/challenges/domain/totals';
import { countVisitedStations } from '@/features/challenges/domain/visits';
import type { Walk } from '@/features/challenges/domain/walk';
import { getLine } from '@/features/rail/domain/line';
import { LineBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { SwipeToDelete } from './_swipe-to-delete';

interface HistoryRowProps {
  readonly walk: Walk;
  readonly onDelete: () => void;
}

export function HistoryRow({
  walk: { challenge, records },
  onDelete,
}: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const line = getLine(challenge.lineId);
  const lineName = useRailNames().getLineName(line);
  const date = formatDate(challenge.createdAt, useLanguage());
  const status = t(`challenge.status.${challenge.status}`);
  const isCompleted = challenge.status === 'completed';
  const { km, kcal } = sumRecords(records);
  const summary = joinPhrases([
    t('units.stations', { count: countVisitedStations(records) }),
    t('units.distance', { km: formatKm(km) }),
    t('units.kcalEstimate', { kcal: formatInteger(kcal) }),
  ]);

  return (
    <SwipeToDelete itemId={challenge.id} onDelete={onDelete}>
      {(isRevealed) => (
        <AppPressable
          disabled={isRevealed}
          label={[lineName, date, status, summary].join(', ')}
          accessibilityActions={[
            { name: 'delete', label: t('history.delete') },
          ]}
          onAccessibilityAction={onDelete}
          onPress={() => router.navigate(`/challenges/${challenge.id}`)}
        >
          <Card style={styles.card}>
            <LineBadge line={line} />
            <Column flex={1} gap="xxs">
              <Row gap="xs" justify="space-between" align="flex-start">
                <AppText weight="semibold" style={styles.name}>
                  {lineName}
                </AppText>
                <View
                  style={[
                    styles.status,
                    {
                      backgroundColor: isCompleted
                        ? colors.primaryTint
                        : colors.fill,
                    },
                  ]}
                >
                  <AppText
                    variant="caption"
                    weight="semibold"
                    color={isCompleted ? 'accent' : 'textSecondary'}
                    maxScale={FIXED_AREA_TEXT_SCALE}
                  >
                    {status}
                  </AppText>
                </View>
              </Row>
              <AppText variant="footnote" color="textSecondary">
                {date}
              </AppText>
              <AppText variant="footnote">{summary}</AppText>
            </Column>
          </Card>
        </AppPressable>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', boxShadow: 'none' },
  name: { flexShrink: 1 },
  status: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
