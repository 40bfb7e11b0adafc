import {
  type PropsWithChildren,
  type ReactElement,
  useDeferredValue,
  useMemo,
} from 'react';
import { StatusBar } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from 'react-native-paper';
import { ThemeContext } from '../hooks/useAppTheme';
import { type AppTheme, darkTheme } from '../theme';

function createPaperTheme({
  colors,
  fonts,
  isDark,
  tones,
}: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: fonts.medium,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: tones.accent.text,
      inverseSurface: colors.toast,
      inverseOnSurface: colors.onPrimary,
      // A toast is dark in both themes.
      inversePrimary: darkTheme.tones.accent.text,
    },
  };
}

interface ThemeProviderProps extends PropsWithChildren {
  theme: AppTheme;
}

export function ThemeProvider({
  theme: latestTheme,
  children,
}: ThemeProviderProps): ReactElement {
  // A new theme renders every mounted screen, which must not block input.
  const theme = useDeferredValue(latestTheme);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {/* PaperProvider adds a SafeAreaProvider unless one is above it. */}
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
