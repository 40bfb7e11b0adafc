import path from 'node:path';
import { type Locator, test as base } from '@playwright/test';
import {
  type AccountControl,
  FakeGoogleControl,
} from '../../dev/fake-google/controlClient';
import { readServiceUrls, type ServiceUrls } from '../../dev/serviceUrls';
import { AppDriver } from './AppDriver';
import { captureScreen } from './capture';
import { recordViolations } from './pageGuard';

export { expect } from '@playwright/test';

interface Fixtures {
  urls: ServiceUrls;
  /** Its faults and latency reach all parallel tests; prefer those of `account`. */
  google: FakeGoogleControl;
  /** Creates an account for this test alone, which its consent page offers. */
  createAccount: FakeGoogleControl['createAccount'];
  /** A blogger's account for this test alone. */
  account: AccountControl;
  app: AppDriver;
  capture: (name: string, scrollTarget?: Locator) => Promise<void>;
  /** The test fails unless this list is empty when it ends. */
  violations: string[];
}

export const test = base.extend<Fixtures>({
  urls: ({}, provide) => provide(readServiceUrls()),
  baseURL: ({ urls }, provide) => provide(urls.previewUrl),
  google: ({ urls }, provide) =>
    provide(new FakeGoogleControl(urls.fakeGoogleUrl)),
  createAccount: ({ google, context }, provide) => {
    const accounts: AccountControl[] = [];
    return provide(async (template, options) => {
      const account = await google.createAccount(template, options);
      accounts.push(account);
      await context.addCookies([google.getConsentCookie(accounts)]);
      return account;
    });
  },
  account: async ({ createAccount }, provide) =>
    provide(await createAccount('blogger')),
  app: ({ page }, provide) => provide(new AppDriver(page)),
  capture: ({ page }, provide, testInfo) => {
    const feature = path.basename(testInfo.file, '.screens.ts');
    return provide((name, scrollTarget) =>
      captureScreen(page, feature, name, scrollTarget),
    );
  },
  violations: [
    async ({ context, urls }, provide) => {
      const violations = recordViolations(context, urls);
      await provide(violations);
      base.expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});
