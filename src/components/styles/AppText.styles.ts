import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ colors, fonts, textSizes, tones }: AppTheme) =>
  StyleSheet.create({
    ...textSizes,
    regular: { fontFamily: fonts.regular },
    medium: { fontFamily: fonts.medium },
    semibold: { fontFamily: fonts.semibold },
    bold: { fontFamily: fonts.bold },
    primary: { color: colors.text },
    secondary: { color: colors.textSecondary },
    disabled: { color: colors.textDisabled },
    onPrimary: { color: colors.onPrimary },
    accent: { color: tones.accent.text },
    positive: { color: tones.positive.text },
    negative: { color: tones.negative.text },
    warning: { color: tones.warning.text },
    neutral: { color: tones.neutral.text },
    tabular: { fontVariant: ['tabular-nums'] },
  });
