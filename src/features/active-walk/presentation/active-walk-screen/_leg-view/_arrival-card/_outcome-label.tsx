import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { getLine } from '@/features/rail/domain/line';

import { classifyArrival } from '../../../../domain/arrival';

interface OutcomeLabelProps {
  readonly walk: Walk;
  readonly record: SegmentRecord;
}

/** The stamp count after a new stamp, or the visit count after a repeat visit. */
export function OutcomeLabel({ walk, record }: OutcomeLabelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const walks = useChallengeStore((state) => state.history.walks);
  const outcome = classifyArrival(walks, walk, record);
  const isRepeat = outcome.kind === 'repeatVisit';
  const text = isRepeat
    ? t('activeWalk.repeatVisit', { visit: outcome.visitCount })
    : t(`activeWalk.${outcome.kind}`, {
        earned: outcome.stampCount,
        total: getLine(record.lineId).stationIds.length,
      });

  return (
    <View
      style={[
        styles.label,
        { backgroundColor: isRepeat ? colors.fill : colors.primaryTint },
      ]}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color={isRepeat ? 'text' : 'accent'}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
});
