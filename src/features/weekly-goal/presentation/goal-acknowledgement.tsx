import AwardIcon from 'lucide-static/icons/award.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

import { isGoalArrival } from '../domain/week-progress';
import { useWeekProgress } from './use-week-progress';

interface GoalAcknowledgementProps {
  readonly record: SegmentRecord;
}

/** Renders a badge only if the arrival of `record` met this week's goal. */
export function GoalAcknowledgement({
  record,
}: GoalAcknowledgementProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const walks = useChallengeStore((state) => state.history.walks);
  const progress = useWeekProgress(walks);
  if (!isGoalArrival(walks, progress, record)) return null;

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.primary }]}>
      <Icon source={AwardIcon} size="sm" color="onPrimary" />
      <AppText
        variant="caption"
        weight="semibold"
        color="onPrimary"
        style={styles.text}
      >
        {t('weeklyGoal.met')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
  text: { flexShrink: 1 },
});
