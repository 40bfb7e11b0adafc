import { createFakePushGateway } from '../../dev/fakePushGateway';
import type { AppDependencies } from '../../src/platform/AppDependencies';
import type { SystemBrowser } from '../../src/platform/SystemBrowser';
import { createFakeBackgroundTask } from '../fakes/fakeBackgroundTask';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeDeepLinks } from '../fakes/fakeDeepLinks';
import { createFakeClock, createFakeNetwork } from '../fakes/fakeDevice';
import { createFakeHomeWidget } from '../fakes/fakeHomeWidget';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { createFakeServer } from '../fakes/fakeServer';
import { createFakeSharing } from '../fakes/fakeSharing';
import {
  createFakeKeyValueStorage,
  createFakeSecureStorage,
} from '../fakes/fakeStorage';
import { createFakeViewCapture } from '../fakes/fakeViewCapture';

/** A phone and its server. A second runtime on the same object is a restart. */
export function createTestDependencies() {
  const clock = createFakeClock();
  const network = createFakeNetwork();
  const server = createFakeServer(network);
  const browser: jest.Mocked<SystemBrowser> = {
    requestAuthorization: jest
      .fn()
      .mockResolvedValue({ code: 'code-1', codeVerifier: 'verifier-1' }),
    openUrl: jest.fn().mockResolvedValue(undefined),
  };
  const dependencies = {
    apiBaseUrl: 'https://api.rankline.test',
    fetch: server.fetch,
    clock,
    locale: 'en-US',
    secureStorage: createFakeSecureStorage(),
    userStorage: createFakeKeyValueStorage(),
    cacheStorage: createFakeKeyValueStorage(),
    browser,
    network,
    billing: createFakeBilling(clock),
    pushGateway: createFakePushGateway(),
    notifications: createFakeNotifications(),
    backgroundTask: createFakeBackgroundTask(),
    haptics: { playSelectionTick: jest.fn() },
    sharing: createFakeSharing(),
    viewCapture: createFakeViewCapture(),
    splashScreen: { hideSplash: jest.fn() },
    homeWidget: createFakeHomeWidget(),
    deepLinks: createFakeDeepLinks(),
    views: { GradientFill: () => null, StaticPage: jest.fn(() => null) },
    screenPresentation: 'card',
  } satisfies AppDependencies;
  return { ...dependencies, server };
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;
