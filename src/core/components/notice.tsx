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
}

export function Notice({ icon, message }: NoticeProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors.fill }]}>
      <Icon source={icon} color="textSecondary" />
      <AppText variant="footnote" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  message: { flex: 1 },
});
