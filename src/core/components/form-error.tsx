import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { announceText } from '../device/announce-text';
import { AppError } from '../errors/app-error';
import { radii, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { AppText } from './app-text';
import { Row } from './flex';
import { Icon } from './icon';

interface FormErrorProps {
  readonly error: AppError;
}

/** Shows and announces why a form's values are refused. */
export function FormError({ error }: FormErrorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message = t(`errors.${error.code}`, { detail: error.detail });

  useEffect(() => announceText(message), [message]);

  return (
    <Row
      gap="md"
      style={[styles.error, { backgroundColor: colors.dangerTint }]}
    >
      <Icon source={AlertIcon} color="danger" />
      <AppText variant="footnote" color="danger" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  error: { padding: spacing.md, borderRadius: radii.control },
  message: { flex: 1 },
});
