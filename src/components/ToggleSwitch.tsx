import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useDeferredAction } from '../hooks/useDeferredAction';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppPressable } from './AppPressable';
import { createStyles } from './styles/ToggleSwitch.styles';

const THUMB_OFFSET = 18;
const DURATION_MS = 150;

interface ToggleSwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function ToggleSwitch({
  label,
  value,
  onChange,
  isDisabled = false,
}: ToggleSwitchProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const change = useDeferredAction((newValue: boolean) => {
    // A second press may have cancelled the first.
    if (newValue !== value) {
      onChange(newValue);
    }
  });
  const isChecked = change.pendingArgument ?? value;
  const offset = isChecked ? THUMB_OFFSET : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: DURATION_MS }) }],
  }));
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => change.requestAction(!isChecked)}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </AppPressable>
  );
}
