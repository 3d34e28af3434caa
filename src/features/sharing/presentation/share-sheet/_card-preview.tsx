import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextScaleContext } from '@/core/theme/text-scale';
import { radii, spacing } from '@/core/theme/tokens';
import { lightTheme, ThemeContext, useTheme } from '@/core/theme/use-theme';

import { CARD_WIDTH } from '../cards/card-layout';

const BORDER_WIDTH = 1;
const MAX_SCALE = 1.2;

interface CardPreviewProps {
  /** Receives the unscaled view to capture. */
  readonly cardRef: Ref<View>;
  readonly children: ReactNode;
}

/** Lays a card out in the light theme at `CARD_WIDTH`, and scales it to the sheet. */
export function CardPreview({
  cardRef,
  children,
}: CardPreviewProps): ReactNode {
  const { colors } = useTheme();
  const [cardHeight, setCardHeight] = useState(0);
  const availableWidth =
    useWindowDimensions().width - 2 * (spacing.lg + BORDER_WIDTH);
  const scale = Math.min(availableWidth / CARD_WIDTH, MAX_SCALE);
  const frameStyle = {
    borderColor: colors.outline,
    transform: [{ scale }],
    // A transform does not change the scrollable height.
    marginVertical: (cardHeight * (scale - 1)) / 2,
  };

  return (
    <BottomSheetScrollView contentContainerStyle={styles.content}>
      <View style={[styles.frame, frameStyle]}>
        <View
          ref={cardRef}
          testID="share-card"
          collapsable={false}
          onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
          style={styles.card}
        >
          <ThemeContext value={lightTheme}>
            <TextScaleContext value={1}>{children}</TextScaleContext>
          </ThemeContext>
        </View>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: spacing.sm },
  frame: {
    width: CARD_WIDTH + 2 * BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  card: { backgroundColor: lightTheme.colors.surface },
});
