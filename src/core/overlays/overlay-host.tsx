import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useMemo,
  useState,
} from 'react';

import { Column } from '../components/flex';

interface OverlayStack {
  /** The open overlays, from the lowest to the topmost. */
  readonly overlayIds: readonly string[];
  readonly setOverlayIds: Dispatch<SetStateAction<readonly string[]>>;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);

interface OverlayHostProps {
  readonly children: ReactNode;
}

/**
 * Draws overlays above `children`, which it hides from screen readers meanwhile.
 * A native `Modal` is not used: it would cover the toast, and iOS cannot present
 * a share sheet or a second modal while one is closing.
 */
export function OverlayHost({ children }: OverlayHostProps): ReactNode {
  const [overlayIds, setOverlayIds] = useState<readonly string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <Column
          flex={1}
          collapsable={false}
          aria-hidden={overlayIds.length > 0}
        >
          {children}
        </Column>
      </PortalProvider>
    </OverlayStackContext>
  );
}
