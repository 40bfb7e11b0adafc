import type { ReactElement } from 'react';
import type { AppRuntime } from './src/appRuntime';
import { AppProviders } from './src/components/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';

interface AppProps {
  runtime: AppRuntime;
}

export function App({ runtime }: AppProps): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>
  );
}
