import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
} from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { DeferredMount } from '../DeferredMount';
import { createStyles } from './styles/OverlayView.styles';
import { TRANSITION_DURATION_MS, TransitionView } from './TransitionView';

export interface OverlayProps {
  /** A sheet slides in at the bottom; a dialog fades in at the centre. */
  variant: 'sheet' | 'dialog';
  /** Called for a press on the backdrop and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

interface OverlayViewProps extends OverlayProps {
  isOnTop: boolean;
  isClosing: boolean;
  onExitEnd: () => void;
}

/** The backdrop, transition and keyboard handling of a sheet or dialog. */
export function OverlayView({
  variant,
  isOnTop,
  isClosing,
  onClose,
  onExitEnd,
  children,
}: OverlayViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const topInset = useSafeAreaInsets().top;
  const closeOverlay = useEffectEvent(onClose);
  const reportExitEnd = useEffectEvent(onExitEnd);

  // KeyboardAvoidingView misses a keyboard that opened before it mounted, and
  // the field of a closing sheet would keep the keyboard until it unmounts.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, [isClosing]);

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => reportExitEnd(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  useEffect(() => {
    if (!isOnTop || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeOverlay();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOnTop]);

  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <View
      collapsable={false}
      aria-hidden={!isOnTop}
      style={StyleSheet.absoluteFill}
    >
      <TransitionView
        name="fade"
        isExiting={isClosing}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={handleBackdropPress}
          style={styles.fill}
        />
      </TransitionView>
      <DeferredMount>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.area,
            styles[`${variant}Area`],
            { paddingTop: topInset },
          ]}
        >
          <TransitionView
            name={variant === 'sheet' ? 'slide' : 'fade'}
            isExiting={isClosing}
            style={styles[variant]}
          >
            {children}
          </TransitionView>
        </KeyboardAvoidingView>
      </DeferredMount>
      {/* Takes the second press of a double tap. */}
      {isClosing && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
