import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/app-text';
import { TextScaleLimit } from '../theme/text-scale';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '../theme/typography';
import { useScreenSize } from '../theme/use-screen-size';
import { useTheme } from '../theme/use-theme';
import { Overlay } from './overlay';

export interface DialogProps {
  readonly title: string;
  readonly message?: string;
  /** Scrolls with the title and the message. */
  readonly details?: ReactNode;
  readonly onDismiss: () => void;
  /** Fields and buttons, which stay in view above the keyboard. */
  readonly children: ReactNode;
}

export function Dialog({
  title,
  message,
  details,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          style={[
            styles.card,
            {
              marginTop: insets.top + spacing.xs,
              marginBottom: insets.bottom + spacing.xs,
              backgroundColor: colors.surface,
            },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scroll}
            contentContainerStyle={styles.text}
          >
            <AppText
              role="heading"
              variant={isNarrow ? 'body' : 'heading'}
              weight="bold"
            >
              {title}
            </AppText>
            {message !== undefined && (
              <AppText variant="subhead" color="textSecondary">
                {message}
              </AppText>
            )}
            {details}
          </ScrollView>
          <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
            {children}
          </TextScaleLimit>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    boxShadow: shadows.overlay,
  },
  scroll: { flexGrow: 0 },
  text: { gap: spacing.sm, paddingBottom: spacing.sm },
});
