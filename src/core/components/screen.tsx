import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity } from '../theme/colors';
import { TextScaleLimit } from '../theme/text-scale';
import { spacing } from '../theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '../theme/typography';
import { useBottomPadding } from '../theme/use-bottom-padding';
import { useTheme } from '../theme/use-theme';

const TINT_OPACITY = 0.2;

interface ScreenProps {
  /** A `#RRGGBB` colour that fades out from the top of the screen. */
  readonly tintColor?: string;
  readonly children: ReactNode;
}

interface ScreenSectionProps {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

interface ScreenBodyProps extends ScreenSectionProps {
  /** A {@link ScreenFooter} follows, and takes over the bottom inset. */
  readonly hasFooter?: boolean;
}

/** The root of every screen. It owns the background and the top inset. */
export function Screen({ tintColor, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, backgroundColor: colors.background },
      ]}
    >
      {tintColor !== undefined && (
        <LinearGradient
          colors={[
            applyOpacity(tintColor, TINT_OPACITY),
            applyOpacity(tintColor, 0),
          ]}
          style={styles.tint}
        />
      )}
      {children}
    </View>
  );
}

/** The scrolling content. It fills the screen when it is shorter. */
export function ScreenBody({
  hasFooter = false,
  style,
  children,
}: ScreenBodyProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const paddingBottom = hasFooter ? spacing.xs : bottomPadding;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.body, { paddingBottom }, style]}
    >
      {children}
    </ScrollView>
  );
}

/** The actions that stay at the bottom while the body scrolls. */
export function ScreenFooter({
  style,
  children,
}: ScreenSectionProps): ReactNode {
  const paddingBottom = useBottomPadding();

  return (
    <View style={[styles.footer, { paddingBottom }, style]}>
      <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>{children}</TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  tint: { position: 'absolute', top: 0, left: 0, right: 0, height: '55%' },
  body: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
