import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Column, Row } from '@/core/components/flex';
import { useScreenSize } from '@/core/theme/use-screen-size';

interface ArtworkRowProps extends ViewProps {
  /** A stamp or a seal. */
  readonly artwork: ReactNode;
}

/** Shows `artwork` beside `children`, or above them at large text. */
export function ArtworkRow({
  artwork,
  children,
  ...viewProps
}: ArtworkRowProps): ReactNode {
  const { isNarrow, isLargeText } = useScreenSize();
  const Layout = isLargeText ? Column : Row;

  return (
    <Layout gap={isNarrow ? 'md' : 'lg'} {...viewProps}>
      {artwork}
      <Column flex={isLargeText ? undefined : 1} gap="xs">
        {children}
      </Column>
    </Layout>
  );
}
