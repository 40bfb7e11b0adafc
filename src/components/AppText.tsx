import { createContext, memo, type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { AppTheme, Tone } from '../theme';
import { createStyles } from './styles/AppText.styles';

/** The `maxFontSizeMultiplier` of text in headers, tabs and segments. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/** False inside a view that is captured as an image for other readers. */
export const FontScalingContext = createContext(true);

export type TextColor =
  | Tone
  | 'primary'
  | 'secondary'
  | 'disabled'
  | 'onPrimary';

interface AppTextProps extends TextProps {
  size?: keyof AppTheme['textSizes'];
  weight?: keyof AppTheme['fonts'];
  color?: TextColor;
  /** Gives all digits one width, so that numbers align in a column. */
  isTabular?: boolean;
}

export const AppText = memo(function AppTextView({
  size = 'body',
  weight = 'regular',
  color = 'primary',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const allowFontScaling = useContext(FontScalingContext);
  return (
    <Text
      allowFontScaling={allowFontScaling}
      style={[
        styles[size],
        styles[weight],
        styles[color],
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
});
