import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import type { AppRuntime } from '../appRuntime';
import { DependenciesContext } from '../hooks/useDependencies';
import { ThemeProvider } from './ThemeProvider';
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
    <GestureHandlerRootView>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </GestureHandlerRootView>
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
