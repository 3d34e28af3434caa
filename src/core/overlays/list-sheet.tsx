import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFooter } from '../components/screen';
import { TextScaleLimit } from '../theme/text-scale';
import { spacing } from '../theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '../theme/typography';
import { useScreenSize } from '../theme/use-screen-size';
import { SheetFrame, type SheetProps, SheetTitle } from './sheet-frame';

const SNAP_POINTS = ['90%'];
const SHORT_SCREEN_SNAP_POINTS = ['100%'];

/** The sheet has no height in its first frame, and an unbounded list renders every row. */
const FIRST_FRAME_LIST_HEIGHT = 140;

/** About two rows are rendered beyond the viewport. */
const DRAW_DISTANCE = 100;

type SheetListProps<Item> = Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'initialScrollIndex'
>;

interface ListSheetProps<Item>
  extends Omit<SheetProps, 'children'>, SheetListProps<Item> {
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  /** A change remounts the list, at `initialScrollIndex`. */
  readonly listKey?: string;
}

function SheetList<Item>(listProps: SheetListProps<Item>): ReactNode {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  // FlashList scrolls again if this prop changes soon after it mounts.
  const [initialScrollIndex] = useState(listProps.initialScrollIndex);

  return (
    <View style={styles.listArea}>
      <FlashList
        {...listProps}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={initialScrollIndex}
        renderScrollComponent={renderScrollComponent}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

/** A tall draggable sheet with a list, and a header and footer that stay in view. */
export function ListSheet<Item>({
  title,
  onClose,
  header,
  footer,
  listKey,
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
      {header !== undefined && (
        <View style={styles.header}>
          <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>{header}</TextScaleLimit>
        </View>
      )}
      <SheetList key={listKey} {...listProps} />
      <ScreenFooter>{footer}</ScreenFooter>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  listArea: { height: FIRST_FRAME_LIST_HEIGHT, flexGrow: 1, flexShrink: 1 },
  list: { paddingHorizontal: spacing.lg },
});
