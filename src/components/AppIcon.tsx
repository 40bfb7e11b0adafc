import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { memo, type ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { TextColor } from './AppText';
import { createStyles } from './styles/AppText.styles';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
  style?: StyleProp<TextStyle>;
}

/** Decorative: screen readers skip it, so its parent carries the label. */
export const AppIcon = memo(function AppIconView({
  name,
  size = 20,
  color = 'secondary',
  style,
}: AppIconProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      style={[styles[color], style]}
    />
  );
});
