import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppPressable } from './AppPressable';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from './AppText';
import { createStyles } from './styles/SegmentedControl.styles';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: ReadonlyArray<{ value: Value; label: string }>;
  value: Value;
  /** Also called for a press on the selected option. */
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                size="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primary' : 'neutral'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}
