import { useColorScheme } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { type AppTheme, darkTheme, lightTheme } from '../../theme';

interface AppProvidersViewModel {
  isStateLoaded: boolean;
  theme: AppTheme;
}

export function useAppProvidersViewModel(): AppProvidersViewModel {
  const isStateLoaded = useAppSelector(
    state => state.storage.status !== 'loading',
  );
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return { isStateLoaded, theme: scheme === 'dark' ? darkTheme : lightTheme };
}
