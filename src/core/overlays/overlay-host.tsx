import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useState,
} from 'react';

import { Column } from '../components/flex';

export const SetOverlayCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

interface OverlayHostProps {
  readonly children: ReactNode;
}

/**
 * Draws overlays above `children`, which it hides from screen readers meanwhile.
 * A native `Modal` is not used: it would cover the toast, and iOS cannot present
 * a share sheet or a second modal while one is closing.
 */
export function OverlayHost({ children }: OverlayHostProps): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <Column flex={1} collapsable={false} aria-hidden={overlayCount > 0}>
          {children}
        </Column>
      </PortalProvider>
    </SetOverlayCountContext>
  );
}
