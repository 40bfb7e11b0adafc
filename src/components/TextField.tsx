import { type ReactElement, type Ref, useState } from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { createInputStyles } from './styles/input.styles';
import { createStyles } from './styles/TextField.styles';

type FieldMode = 'text' | 'url' | 'search';

const MODE_PROPS: Record<FieldMode, TextInputProps> = {
  text: {},
  url: { inputMode: 'url', enterKeyHint: 'go', textContentType: 'URL' },
  search: { enterKeyHint: 'search' },
};

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, also shown above the field unless `isLabelHidden`. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isLabelHidden?: boolean;
  mode?: FieldMode;
  icon?: IconName;
  error?: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/**
 * Mirrors `value` in local state. Inside an Overlay a new `value` arrives one
 * commit after the keystroke, which would reset the native cursor.
 */
function useLocalText(value: string): [string, (text: string) => void] {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}

export function TextField({
  label,
  value,
  onChangeText,
  isLabelHidden = false,
  mode = 'text',
  icon,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const inputStyles = useThemedStyles(createInputStyles);
  const { colors, isDark, tones } = useAppTheme();
  const [text, setText] = useLocalText(value);
  const [isFocused, setIsFocused] = useState(false);
  const helperText = error || hint;

  function changeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText size="caption" weight="medium" color="secondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          inputStyles.field,
          mode === 'search' && styles.searchField,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        <View
          style={[styles.content, mode === 'search' && styles.searchContent]}
        >
          {icon && <AppIcon name={icon} size={18} />}
          <TextInput
            aria-label={label}
            value={text}
            onChangeText={changeText}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            autoCapitalize="none"
            autoCorrect={false}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.textSecondary}
            cursorColor={tones.accent.text}
            style={[
              inputStyles.text,
              styles.input,
              mode === 'search' && styles.searchInput,
              inputProps.multiline && styles.multilineInput,
            ]}
            {...MODE_PROPS[mode]}
            {...inputProps}
          />
          {mode !== 'text' && text !== '' && (
            <View style={styles.clearButton}>
              <IconButton
                icon="close-circle"
                label="Clear text"
                size={18}
                color="secondary"
                onPress={() => changeText('')}
              />
            </View>
          )}
        </View>
      </View>
      {helperText ? (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          size="caption"
          color={error ? 'negative' : 'secondary'}
        >
          {helperText}
        </AppText>
      ) : null}
    </View>
  );
}
