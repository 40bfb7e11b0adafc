import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppDependencies } from '../../src/platform/AppDependencies';
import {
  createFakeHomeWidget,
  type FakeHomeWidget,
} from '../../test/fakes/fakeHomeWidget';
import type { FakeSharing } from '../../test/fakes/fakeSharing';
import type { ServiceUrls } from '../serviceUrls';
import { createPreviewBilling, type PreviewBilling } from './standIns/billing';
import { createPreviewBrowser, type PreviewBrowser } from './standIns/browser';
import { GradientFill } from './standIns/GradientFill';
import { createPreviewNetwork, type PreviewNetwork } from './standIns/network';
import { createPreviewSharing } from './standIns/sharing';
import { StaticPage } from './standIns/StaticPage';

/** Narrows the dependencies that the control panel and tests operate. */
export interface PreviewDependencies extends AppDependencies {
  billing: PreviewBilling;
  browser: PreviewBrowser;
  homeWidget: FakeHomeWidget;
  network: PreviewNetwork;
  sharing: FakeSharing;
}

export function createPreviewDependencies({
  apiBaseUrl,
}: ServiceUrls): PreviewDependencies {
  const clock = { getTime: () => Date.now() };
  const network = createPreviewNetwork();
  return {
    apiBaseUrl,
    fetch: network.fetch,
    clock,
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    secureStorage: createAsyncStorage('keychain'),
    userStorage: createAsyncStorage('user'),
    cacheStorage: createAsyncStorage('cache'),
    browser: createPreviewBrowser(apiBaseUrl),
    network,
    billing: createPreviewBilling(clock),
    haptics: { playSelectionTick() {} },
    homeWidget: createFakeHomeWidget(),
    sharing: createPreviewSharing(),
    splashScreen: { hide() {} },
    views: { GradientFill, StaticPage },
    // With `card`, a covered screen is hidden and its list loses its offset.
    screenPresentation: 'transparentModal',
  };
}
