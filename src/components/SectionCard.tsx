import { Children, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import { useDependencies } from '../hooks/useDependencies';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Tone } from '../theme';
import { createStyles } from './styles/SectionCard.styles';

interface SectionCardProps extends ViewProps {
  /** Treats each child as a row: no padding, and a divider between rows. */
  hasDividers?: boolean;
  /** Adds a faint gradient. */
  tint?: Tone;
}

export function SectionCard({
  hasDividers = false,
  tint,
  style,
  children,
  ...viewProps
}: SectionCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors, tones } = useAppTheme();
  const { GradientFill } = useDependencies().views;
  return (
    <View
      style={[styles.card, !hasDividers && styles.padded, style]}
      {...viewProps}
    >
      {tint && (
        <GradientFill colors={[tones[tint].background, colors.surface]} />
      )}
      {hasDividers
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <View key={row.key} style={index > 0 && styles.divider}>
                {row}
              </View>
            ))
        : children}
    </View>
  );
}
