import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { Portal } from 'react-native-paper';
import type { Unsubscribe } from '../../types';
import { OverlayLayer } from './OverlayLayer';
import { ToastHost } from './ToastHost';

interface OverlayStack {
  /** The open overlays, topmost last. */
  overlayIds: string[];
  registerOverlay?: (overlayId: string) => Unsubscribe;
}

export const OverlayContext = createContext<OverlayStack>({ overlayIds: [] });

interface OverlayHostProps {
  children: ReactNode;
}

/** Renders sheets, dialogs and toasts above `children`. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);

  const registerOverlay = useCallback((overlayId: string) => {
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, []);
  const stack = useMemo(
    () => ({ overlayIds, registerOverlay }),
    [overlayIds, registerOverlay],
  );

  return (
    <OverlayContext value={stack}>
      <ToastHost>
        <Portal.Host>
          <OverlayLayer isCovered={overlayIds.length > 0}>
            {children}
          </OverlayLayer>
        </Portal.Host>
      </ToastHost>
    </OverlayContext>
  );
}
