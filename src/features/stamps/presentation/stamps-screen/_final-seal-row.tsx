import AwardIcon from 'lucide-static/icons/award.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { TextSection } from '@/core/components/text-section';
import { formatStampDate } from '@/core/format/dates';
import { radii, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useTheme } from '@/core/theme/use-theme';
import type { Visit } from '@/features/challenges/domain/visits';
import { EmptyStamp, FinalSeal } from '@/features/rail/presentation/stamp';
import { useEarnedLabel } from '@/features/stations/presentation/use-earned-label';

const EARNED_SIZE = 128;
const UNEARNED_SIZE = 72;

interface FinalSealRowProps {
  /** The visit that completed the last line. */
  readonly sealVisit?: Visit;
}

export function FinalSealRow({ sealVisit }: FinalSealRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useScreenSize();
  const label = useEarnedLabel(t('stamps.finalSeal'), sealVisit);

  return (
    <Row
      gap="lg"
      style={[
        styles.row,
        isLargeText && styles.stacked,
        { backgroundColor: colors.fill },
      ]}
    >
      <View accessible role="img" aria-label={label}>
        {sealVisit ? (
          <FinalSeal
            dateLabel={formatStampDate(sealVisit.visitedAt)}
            size={EARNED_SIZE}
          />
        ) : (
          <EmptyStamp size={UNEARNED_SIZE}>
            <Icon source={AwardIcon} size="lg" color="textSecondary" />
          </EmptyStamp>
        )}
      </View>
      <Column flex={isLargeText ? undefined : 1}>
        <TextSection
          title={t('stamps.finalSeal')}
          body={t(sealVisit ? 'stamps.completeMessage' : 'stamps.sealsMessage')}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, borderRadius: radii.card },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
