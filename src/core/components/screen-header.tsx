import BackIcon from 'lucide-static/icons/chevron-left.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '../navigation/navigate';
import { TextScaleLimit } from '../theme/text-scale';
import { sizes, spacing } from '../theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '../theme/typography';
import { AppText } from './app-text';
import { Column, Row } from './flex';
import type { IconSource } from './icon';
import { IconButton } from './icon-button';

interface ScreenHeaderProps {
  readonly title?: string;
  readonly subtitle?: string;
  readonly backIcon?: IconSource;
  readonly action?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  backIcon = BackIcon,
  action,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={backIcon}
        label={t('common.back')}
        onPress={navigateBack}
      />
      <Column flex={1}>
        <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
          {title !== undefined && (
            <AppText role="heading" weight="semibold" align="center">
              {title}
            </AppText>
          )}
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary" align="center">
              {subtitle}
            </AppText>
          )}
        </TextScaleLimit>
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  action: { minWidth: sizes.touchTarget },
});
