import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppSwitch } from '@/core/components/app-switch';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useTheme } from '@/core/theme/use-theme';

interface OneStationSwitchProps {
  readonly value: boolean;
  readonly onChange: (value: boolean) => unknown;
}

export function OneStationSwitch({
  value,
  onChange,
}: OneStationSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useScreenSize();

  return (
    <Row gap="md" style={[styles.row, { backgroundColor: colors.fill }]}>
      <Column flex={1}>
        <AppText aria-hidden variant="subhead" weight="semibold">
          {t('challenge.oneStation')}
        </AppText>
        {!isShort && (
          <AppText variant="footnote" color="textSecondary">
            {t('challenge.oneStationHint')}
          </AppText>
        )}
      </Column>
      <AppSwitch
        label={t('challenge.oneStation')}
        value={value}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
