import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '../components/list-row';
import { Sheet } from './sheet';

interface MenuItem extends Omit<ListRowProps, 'accessory' | 'onPress'> {
  readonly isHidden?: boolean;
  readonly onSelect: () => unknown;
}

export interface MenuSheetProps {
  readonly title: string;
  readonly items: readonly MenuItem[];
  /** Also called before the selected item's `onSelect`. */
  readonly onClose: () => void;
}

export function MenuSheet({
  title,
  items,
  onClose,
}: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter((item) => !item.isHidden)
          .map((item) => (
            <ListRow
              key={item.label}
              {...item}
              accessory={null}
              onPress={() => {
                onClose();
                return item.onSelect();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
