import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Unsubscribe } from '../types';
import { createStyles } from './styles/Overlay.styles';
import { ToastHost } from './ToastHost';

/** Holds the function with which an open Overlay registers itself. */
export const OverlayContext = createContext<(() => Unsubscribe) | null>(null);

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Renders sheets, dialogs and toasts above `children`, and hides `children`
 * from screen readers while a sheet or a dialog is open.
 */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;

  const registerOverlay = useCallback(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <ToastHost>
        <Portal.Host>
          <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={
              isCovered ? 'no-hide-descendants' : 'auto'
            }
            style={styles.fill}
          >
            {children}
          </View>
        </Portal.Host>
      </ToastHost>
    </OverlayContext>
  );
}
