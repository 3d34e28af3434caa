import NavigationIcon from 'lucide-static/icons/navigation.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { openUrl } from '@/core/device/open-url';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { useReportResult } from '@/core/toast/use-report-result';
import type { Station } from '@/features/rail/domain/station';
import { useSight } from '@/features/rail/presentation/use-sight';

import { buildSightSearchUrl } from '../../domain/maps-urls';

interface SightCardProps {
  readonly station: Station;
}

export function SightCard({ station }: SightCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reportResult = useReportResult();
  const { name, story, icon } = useSight(station.id);

  async function openSightSearch(): Promise<void> {
    const url = buildSightSearchUrl(station, Platform);
    reportResult(await openUrl(url, 'maps_unavailable'));
  }

  return (
    <Column style={[styles.card, { backgroundColor: colors.fill }]}>
      <Row gap="xs">
        <Icon source={icon} size="sm" color="textSecondary" />
        <AppText variant="footnote" color="textSecondary">
          {t('stations.sightTitle')}
        </AppText>
      </Row>
      <AppText role="heading" weight="bold" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="subhead">{story}</AppText>
      <AppPressable
        role="link"
        label={t('stations.findSightLabel', { sight: name })}
        onPress={openSightSearch}
        style={styles.link}
      >
        <Icon source={NavigationIcon} size="sm" color="accent" />
        <AppText
          variant="subhead"
          weight="semibold"
          color="accent"
          style={styles.linkText}
        >
          {t('stations.findSight')}
        </AppText>
      </AppPressable>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  name: { marginVertical: spacing.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  linkText: { flexShrink: 1 },
});
