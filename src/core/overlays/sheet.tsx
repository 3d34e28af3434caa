import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../components/flex';
import { spacing } from '../theme/tokens';
import { useBottomPadding } from '../theme/use-bottom-padding';
import { SheetFrame, type SheetProps, SheetTitle } from './sheet-frame';

/** A draggable sheet that is as tall as its content, and scrolls beyond that. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const paddingBottom = useBottomPadding();

  return (
    <SheetFrame title={title} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetTitle title={title} onClose={onClose} />
        <Column gap="lg" style={[styles.content, { paddingBottom }]}>
          {children}
        </Column>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
