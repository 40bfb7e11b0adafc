import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { createStyles } from './styles/SheetPanel.styles';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The content of a sheet's Overlay. Dragging its header down closes it. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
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
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}
