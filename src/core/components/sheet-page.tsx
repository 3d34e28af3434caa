import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomPadding } from '../theme/use-bottom-padding';
import { ContentSheet } from './content-sheet';

interface SheetPageProps {
  /** Shown on the screen's background, above the sheet. */
  readonly hero: ReactNode;
  readonly children: ReactNode;
}

/** A screen body in which a hero and a content sheet scroll as one page. */
export function SheetPage({ hero, children }: SheetPageProps): ReactNode {
  const paddingBottom = useBottomPadding();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.fill}>
      {hero}
      <ContentSheet style={[styles.fill, { paddingBottom }]}>
        {children}
      </ContentSheet>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
