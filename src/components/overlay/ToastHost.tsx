import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { type ToastAction, ToastContext } from '../../hooks/useToast';
import { DeferredMount } from '../DeferredMount';
import { createStyles } from './styles/ToastHost.styles';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

interface Toast {
  id: number;
  message: string;
  action: ToastAction | undefined;
}

interface ToastHostProps {
  children: ReactNode;
}

export function ToastHost({ children }: ToastHostProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback((message: string, action?: ToastAction) => {
    setToast(previous => ({ id: (previous?.id ?? 0) + 1, message, action }));
    // Snackbar is a live region, which iOS does not support.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, []);

  // The action of `toast` may have shown another toast, which stays.
  function dismissToast(): void {
    setToast(current => (current === toast ? null : current));
  }

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        {toast && (
          <DeferredMount key={toast.id}>
            <Snackbar
              visible
              action={toast.action}
              duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
              onDismiss={dismissToast}
              wrapperStyle={styles.wrapper}
              style={styles.toast}
            >
              {toast.message}
            </Snackbar>
          </DeferredMount>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}
