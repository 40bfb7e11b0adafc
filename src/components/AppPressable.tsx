import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { createStyles } from './styles/AppPressable.styles';

interface AppPressableProps extends PressableProps {
  /** Controls fade while pressed; rows get a background. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function AppPressable({
  feedback = 'opacity',
  role = 'button',
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}
