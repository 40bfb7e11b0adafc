import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Overlay, OVERLAY_ANIMATION_MS } from './Overlay';
import { createStyles } from './styles/ModalSheet.styles';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  // The sheet starts to slide in from below the screen before its content mounts.
  const content = useDeferredValue(true, false) && children;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0));
    },
  });

  return (
    <Animated.View
      entering={SlideInDown.duration(OVERLAY_ANIMATION_MS)}
      exiting={SlideOutDown.duration(OVERLAY_ANIMATION_MS)}
      pointerEvents="box-none"
      style={[styles.container, { paddingTop: insets.top }]}
    >
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText
                  role="heading"
                  size="title"
                  weight="semibold"
                  numberOfLines={2}
                >
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText size="caption" color="secondary">
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              <IconButton
                icon="close"
                label="Close"
                size={22}
                color="secondary"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {content}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

interface ModalSheetProps extends SheetPanelProps {
  /** `children` are unmounted while false. */
  isVisible: boolean;
}

export function ModalSheet({
  isVisible,
  ...panelProps
}: ModalSheetProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
