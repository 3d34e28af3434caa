import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '../components/list-row';
import { spacing } from '../theme/tokens';
import { Sheet } from './sheet';

interface MenuItem extends Omit<ListRowProps, 'accessory' | 'onPress'> {
  readonly isHidden?: boolean;
  readonly onSelect: () => unknown;
}

export interface MenuSheetProps {
  readonly title: string;
  readonly items: readonly MenuItem[];
  /** Shown above the items. */
  readonly header?: ReactNode;
  /** Also called before the selected item's `onSelect`. */
  readonly onClose: () => void;
}

export function MenuSheet({
  title,
  items,
  header,
  onClose,
}: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {header !== undefined && <View style={styles.header}>{header}</View>}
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

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
