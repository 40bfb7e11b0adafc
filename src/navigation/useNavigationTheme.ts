import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppTheme } from '../hooks/useAppTheme';

export function useNavigationTheme(): Theme {
  const { colors, isDark, tones } = useAppTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: tones.accent.text,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [colors, isDark, tones],
  );
}
