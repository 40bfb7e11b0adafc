import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppDependencies } from '../../src/platform/AppDependencies';
import { systemClock } from '../../src/platform/systemClock';
import { createWebSocketGateway } from '../../src/platform/webSocketGateway';
import {
  createFakeBackgroundTask,
  type FakeBackgroundTask,
} from '../../test/fakes/fakeBackgroundTask';
import {
  createFakeDeepLinks,
  type FakeDeepLinks,
} from '../../test/fakes/fakeDeepLinks';
import {
  createFakeHomeWidget,
  type FakeHomeWidget,
} from '../../test/fakes/fakeHomeWidget';
import type { FakeSharing } from '../../test/fakes/fakeSharing';
import {
  createFakePushGateway,
  type FakePushGateway,
} from '../fakePushGateway';
import type { ServiceUrls } from '../serviceUrls';
import { createPreviewBilling, type PreviewBilling } from './standIns/billing';
import { createPreviewBrowser, type PreviewBrowser } from './standIns/browser';
import { GradientFill } from './standIns/GradientFill';
import { createPreviewNetwork, type PreviewNetwork } from './standIns/network';
import {
  createPreviewNotifications,
  type PreviewNotifications,
} from './standIns/notifications';
import { createPreviewSharing } from './standIns/sharing';
import { StaticPage } from './standIns/StaticPage';
import { viewCapture } from './standIns/viewCapture';

/** Narrows the dependencies that the control panel and tests operate. */
export interface PreviewDependencies extends AppDependencies {
  backgroundTask: FakeBackgroundTask;
  billing: PreviewBilling;
  browser: PreviewBrowser;
  deepLinks: FakeDeepLinks;
  homeWidget: FakeHomeWidget;
  network: PreviewNetwork;
  notifications: PreviewNotifications;
  pushGateway: FakePushGateway;
  sharing: FakeSharing;
}

export function createPreviewDependencies({
  apiBaseUrl,
}: ServiceUrls): PreviewDependencies {
  const network = createPreviewNetwork();
  return {
    apiBaseUrl,
    fetch: network.fetch,
    clock: systemClock,
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    secureStorage: createAsyncStorage('keychain'),
    userStorage: createAsyncStorage('user'),
    cacheStorage: createAsyncStorage('cache'),
    browser: createPreviewBrowser(apiBaseUrl),
    network,
    billing: createPreviewBilling(systemClock),
    pushGateway: createFakePushGateway(createWebSocketGateway(apiBaseUrl)),
    notifications: createPreviewNotifications(),
    backgroundTask: createFakeBackgroundTask(),
    haptics: { playSelectionTick() {} },
    homeWidget: createFakeHomeWidget(),
    sharing: createPreviewSharing(),
    viewCapture,
    deepLinks: createFakeDeepLinks(
      new URLSearchParams(window.location.search).get('launchUrl'),
    ),
    splashScreen: { hideSplash() {} },
    views: { GradientFill, StaticPage },
    // With `card`, a covered screen is hidden and its list loses its offset.
    screenPresentation: 'transparentModal',
  };
}
