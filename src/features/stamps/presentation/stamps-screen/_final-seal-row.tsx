import AwardIcon from 'lucide-static/icons/award.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { TextSection } from '@/core/components/text-section';
import { formatStampDate } from '@/core/format/dates';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { Visit } from '@/features/challenges/domain/visits';
import { EmptyStamp, FinalSeal } from '@/features/rail/presentation/stamp';
import { ArtworkRow } from '@/features/stations/presentation/artwork-row';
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
  const label = useEarnedLabel(t('stamps.finalSeal'), sealVisit);

  const seal = (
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
  );

  return (
    <ArtworkRow
      artwork={seal}
      style={[styles.row, { backgroundColor: colors.fill }]}
    >
      <TextSection
        title={t('stamps.finalSeal')}
        body={t(sealVisit ? 'stamps.finalSealEarned' : 'stamps.finalSealHint')}
      />
    </ArtworkRow>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, borderRadius: radii.card },
});
