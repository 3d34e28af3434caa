import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import { useBottomPadding } from '@/core/theme/use-bottom-padding';

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'keyExtractor'
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
> {
  readonly items: readonly Item[];
  /** The other items render after the first frame. */
  readonly firstFrameItemCount: number;
}

/** The virtualized list of either view. */
export function CardList<Item>({
  items,
  firstFrameItemCount,
  ...listProps
}: CardListProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <FlashList
      {...listProps}
      data={isLoaded ? items : items.slice(0, firstFrameItemCount)}
      onLoad={() => requestAnimationFrame(() => setIsLoaded(true))}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
