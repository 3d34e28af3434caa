import { useRecyclingState } from '@shopify/flash-list';
import TrashIcon from 'lucide-static/icons/trash-2.svg';
import { type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

interface SwipeToDeleteProps {
  /** The row closes when the list recycles it for another item. */
  readonly itemId: string;
  readonly onDelete: () => void;
  /** `isRevealed` is true from the start of a swipe until the row closes. */
  readonly children: (isRevealed: boolean) => ReactNode;
}

export function SwipeToDelete({
  itemId,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Swipeable is slow to mount, so the row's first frame omits it.
  const isSwipeReady = useDeferredValue(true, false);
  const content = <View style={styles.content}>{children(isRevealed)}</View>;

  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  if (!isSwipeReady) return <View style={styles.container}>{content}</View>;

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => (
        <AppPressable
          label={t('history.delete')}
          aria-hidden={!isRevealed}
          accessible={isRevealed}
          disabled={!isRevealed}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={[styles.action, { backgroundColor: colors.dangerTint }]}
        >
          <Icon source={TrashIcon} color="danger" />
          <AppText variant="footnote" weight="semibold">
            {t('history.delete')}
          </AppText>
        </AppPressable>
      )}
    >
      {content}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginRight: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
  },
});
