import { baseApi } from '../../src/api/baseApi';
import { type AppRuntime, createAppRuntime } from '../../src/appRuntime';
import { connectAccount } from '../../src/repositories/signInRepository';
import { READ_SCOPE } from '../../src/services/account';
import { propertiesFetched } from '../../src/store/propertiesSlice';
import { propertyActivated } from '../../src/store/settingsSlice';
import type { PropertyEntry, SignInGrant } from '../../src/types';
import {
  createTestDependencies,
  type TestDependencies,
} from './testDependencies';

export const TEST_PROPERTY = {
  accountId: 'account-1',
  siteUrl: 'sc-domain:example.com',
};

export type TestRuntime = AppRuntime & { dependencies: TestDependencies };

interface TestAccountOptions extends Partial<SignInGrant> {
  properties?: PropertyEntry[];
}

const runtimes: AppRuntime[] = [];

// Cancels RTK Query's timers, which would keep Jest from exiting.
afterAll(() =>
  runtimes.forEach(({ store }) => store.dispatch(baseApi.util.resetApiState())),
);

export function createSignInGrant(
  overrides: Partial<SignInGrant> = {},
): SignInGrant {
  return {
    accountId: TEST_PROPERTY.accountId,
    email: 'ana@example.com',
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    expiresIn: 3600,
    scopes: [READ_SCOPE],
    deviceSecret: 'secret-1',
    ...overrides,
  };
}

/** Resolves when the stored state has loaded and all changes are saved. */
export async function waitForStorage(runtime: AppRuntime): Promise<void> {
  await runtime.runTask((_dispatch, _getState, { responseCache }) =>
    responseCache.getSize(),
  );
}

export async function startRuntime(
  dependencies = createTestDependencies(),
): Promise<TestRuntime> {
  const runtime = { ...createAppRuntime(dependencies), dependencies };
  runtimes.push(runtime);
  await waitForStorage(runtime);
  return runtime;
}

/** Signs in and makes the account's first property active. */
export async function addTestAccount(
  runtime: TestRuntime,
  {
    properties = [{ siteUrl: TEST_PROPERTY.siteUrl, permissionLevel: 'owner' }],
    ...overrides
  }: TestAccountOptions = {},
): Promise<void> {
  const { store, dependencies } = runtime;
  const grant = createSignInGrant(overrides);
  const { accountId } = grant;
  dependencies.server.setHandler('POST /auth/exchange', () => grant);
  await store.dispatch(connectAccount());
  dependencies.browser.requestAuthorization.mockClear();
  store.dispatch(
    propertiesFetched({
      accountId,
      properties,
      fetchedAt: dependencies.clock.getTime(),
    }),
  );
  properties
    .slice(0, 1)
    .forEach(({ siteUrl }) =>
      store.dispatch(propertyActivated({ accountId, siteUrl })),
    );
  await waitForStorage(runtime);
}

export async function startSignedInRuntime(
  options?: TestAccountOptions,
): Promise<TestRuntime> {
  const runtime = await startRuntime();
  await addTestAccount(runtime, options);
  return runtime;
}
