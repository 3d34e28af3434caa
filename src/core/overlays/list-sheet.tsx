import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenFooter } from '../components/screen';
import { spacing } from '../theme/tokens';
import { useScreenSize } from '../theme/use-screen-size';
import { SheetFrame, type SheetProps, SheetTitle } from './sheet-frame';

const SNAP_POINTS = ['84%'];
const SHORT_SCREEN_SNAP_POINTS = ['100%'];

type SheetListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
>;

interface ListSheetProps<Item>
  extends Omit<SheetProps, 'children'>, SheetListProps<Item> {
  readonly footer?: ReactNode;
}

function SheetList<Item>(listProps: SheetListProps<Item>): ReactNode {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  // The sheet has no height at first, and an unbounded list renders every row.
  const maxHeight = useWindowDimensions().height;

  return (
    <View style={{ flex: 1, maxHeight }}>
      <FlashList
        {...listProps}
        renderScrollComponent={renderScrollComponent}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

/** A tall draggable sheet with a list, and a footer that stays in view. */
export function ListSheet<Item>({
  title,
  onClose,
  footer,
  ...listProps
}: ListSheetProps<Item>): ReactNode {
  const { isShort } = useScreenSize();

  return (
    <SheetFrame
      title={title}
      snapPoints={isShort ? SHORT_SCREEN_SNAP_POINTS : SNAP_POINTS}
      onClose={onClose}
    >
      <SheetTitle title={title} onClose={onClose} />
      <SheetList {...listProps} />
      <ScreenFooter>{footer}</ScreenFooter>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
});
