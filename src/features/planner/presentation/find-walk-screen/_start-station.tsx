import InfoIcon from 'lucide-static/icons/info.svg';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import ClearIcon from 'lucide-static/icons/x.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { radii, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';
import type { StationId } from '@/features/rail/domain/station';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface StartStationProps {
  readonly stationId: StationId;
  readonly onOpen: () => void;
  readonly onClear: () => void;
}

/** Replaces the search field while a start is selected. */
export function StartStation({
  stationId,
  onOpen,
  onClear,
}: StartStationProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const station = useRailNames().getStationName(stationId);

  return (
    <Row style={[styles.field, { backgroundColor: colors.primaryTint }]}>
      <Icon source={PinIcon} color="accent" />
      <AppText
        variant="subhead"
        weight="semibold"
        maxScale={FIXED_AREA_TEXT_SCALE}
        style={styles.name}
      >
        {t('rail.from', { station })}
      </AppText>
      <IconButton
        icon={InfoIcon}
        label={t('planner.aboutStation', { station })}
        variant="plain"
        onPress={onOpen}
      />
      <IconButton
        icon={ClearIcon}
        label={t('planner.clearStart')}
        variant="plain"
        onPress={onClear}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, borderRadius: radii.button },
  name: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
});
