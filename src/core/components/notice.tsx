import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppText } from './app-text';
import { Row } from './flex';
import { Icon, type IconSource } from './icon';

interface NoticeProps {
  readonly icon: IconSource;
  readonly message: string;
  readonly isError?: boolean;
}

export function Notice({
  icon,
  message,
  isError = false,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isError ? colors.dangerTint : colors.fill;

  return (
    <Row gap="md" style={[styles.notice, { backgroundColor }]}>
      <Icon source={icon} color={isError ? 'danger' : 'textSecondary'} />
      <AppText
        variant="footnote"
        color={isError ? 'danger' : 'text'}
        style={styles.message}
      >
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  message: { flex: 1 },
});
