import type { AppDependencies } from '../AppDependencies';
import { systemClock } from '../systemClock';
import { createWebSocketGateway } from '../webSocketGateway';
import { backgroundTask } from './backgroundTask';
import { openDatabases } from './databases';
import { deepLinks } from './deepLinks';
import { haptics } from './haptics';
import { createHomeWidget } from './homeWidget';
import { createKeychainStorage } from './keychainStorage';
import { NativeGradientFill } from './NativeGradientFill';
import { NativeStaticPage } from './NativeStaticPage';
import { createNetworkStatus } from './networkStatus';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';
import { createSystemBrowser, type ServerAddresses } from './systemBrowser';
import { unavailableBilling } from './unavailableBilling';
import { viewCapture } from './viewCapture';

export function createNativeDependencies(
  addresses: ServerAddresses,
): AppDependencies {
  const { userStorage, cacheStorage, installStorage } = openDatabases();
  return {
    apiBaseUrl: addresses.apiBaseUrl,
    fetch: (url, options) => fetch(url, options),
    clock: systemClock,
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    secureStorage: createKeychainStorage(installStorage),
    userStorage,
    cacheStorage,
    browser: createSystemBrowser(addresses),
    network: createNetworkStatus(),
    billing: unavailableBilling,
    pushGateway: createWebSocketGateway(addresses.apiBaseUrl),
    notifications,
    backgroundTask,
    haptics,
    sharing,
    viewCapture,
    splashScreen,
    homeWidget: createHomeWidget(installStorage),
    deepLinks,
    views: { GradientFill: NativeGradientFill, StaticPage: NativeStaticPage },
    screenPresentation: 'card',
  };
}
