import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';
import type { AppRuntime } from '../appRuntime';
import { ThemeContext } from '../hooks/useAppTheme';
import { DependenciesContext } from '../hooks/useDependencies';
import { useAppProvidersViewModel } from './viewmodel/useAppProvidersViewModel';

interface AppProvidersProps extends PropsWithChildren {
  runtime: AppRuntime;
}

function ViewProviders({ children }: PropsWithChildren): ReactElement | null {
  const { isStateLoaded, theme } = useAppProvidersViewModel();
  if (!isStateLoaded) {
    return null;
  }
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView>
        {/* PaperProvider adds a SafeAreaProvider unless one is above it. */}
        <PaperProvider>{children}</PaperProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

/** Renders `children` once the stored state has loaded. */
export function AppProviders({
  runtime,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <DependenciesContext value={runtime.dependencies}>
      <StoreProvider store={runtime.store}>
        <ViewProviders>{children}</ViewProviders>
      </StoreProvider>
    </DependenciesContext>
  );
}
