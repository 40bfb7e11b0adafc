import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useAppTheme } from '../hooks/useAppTheme';
import { useDependencies } from '../hooks/useDependencies';

/** Each screen draws its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useAppTheme();
  const { screenPresentation } = useDependencies();
  return {
    headerShown: false,
    presentation: screenPresentation,
    contentStyle: { backgroundColor: colors.background },
  };
}
