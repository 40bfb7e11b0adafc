import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Tone } from '../theme';
import { AppText } from './AppText';
import { createStyles } from './styles/Badge.styles';

interface BadgeProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  style,
}: BadgeProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const backgroundColor = useAppTheme().tones[tone].background;
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor }]}>
        <AppText size="caption" weight="semibold" color={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}
