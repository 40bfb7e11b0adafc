import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
} from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { OverlayContext } from './OverlayHost';
import { OverlayLayer } from './OverlayLayer';
import { createStyles } from './styles/Overlay.styles';

export const OVERLAY_ANIMATION_MS = 200;

interface OverlayProps {
  /** Called for a press on the backdrop and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop and keyboard handling of ModalSheet and ConfirmDialog. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { overlayIds, registerOverlay } = useContext(OverlayContext);
  const overlayId = useId();
  const closeOverlay = useEffectEvent(onClose);

  // KeyboardAvoidingView misses a keyboard that opened before it mounted.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => registerOverlay?.(overlayId), [overlayId, registerOverlay]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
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
  }, []);

  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <Portal>
      <OverlayLayer isCovered={overlayIds.slice(0, -1).includes(overlayId)}>
        <Animated.View
          entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
          exiting={FadeOut.duration(OVERLAY_ANIMATION_MS)}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={handleBackdropPress}
            style={styles.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </OverlayLayer>
    </Portal>
  );
}
