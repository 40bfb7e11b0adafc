import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../AppText';
import { createInputStyles } from '../styles/input.styles';
import { createStyles } from './styles/DateField.styles';

const MAX_TEXT_LENGTH = 40;

export interface DateFieldProps {
  label: string;
  value: string;
  placeholder: string;
  error: string | undefined;
  /** The next tap on the calendar fills this field. */
  isActive: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}

export function DateField({
  label,
  value,
  placeholder,
  error,
  isActive,
  onChangeText,
  onFocus,
  onBlur,
}: DateFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const inputStyles = useThemedStyles(createInputStyles);
  const { colors, isDark, tones } = useAppTheme();
  // `value` reformats the text, so it is not shown until the field loses the focus.
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <View style={styles.container}>
      <View
        style={[
          inputStyles.field,
          isActive && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <AppText
          aria-hidden
          size="caption"
          color="secondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          value={typedText ?? value}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          cursorColor={tones.accent.text}
          onChangeText={text => {
            setTypedText(text);
            onChangeText(text);
          }}
          onFocus={() => onFocus()}
          onBlur={() => {
            setTypedText(null);
            onBlur();
          }}
          selectTextOnFocus
          autoCorrect={false}
          enterKeyHint="done"
          keyboardType="numbers-and-punctuation"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={[inputStyles.text, styles.input]}
        />
      </View>
      {error !== undefined && (
        <AppText
          role="alert"
          aria-live="polite"
          size="caption"
          color="negative"
        >
          {error}
        </AppText>
      )}
    </View>
  );
}
