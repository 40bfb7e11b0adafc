import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { AppRuntime } from './src/appRuntime';
import { AppProviders } from './src/components/AppProviders';
import { RecoveryView } from './src/components/RecoveryView';
import { RootNavigator } from './src/navigation/RootNavigator';

interface AppProps {
  runtime: AppRuntime;
}

export function App({ runtime }: AppProps): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <ErrorBoundary FallbackComponent={RecoveryView}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
