import type { Page } from '@playwright/test';
import type { AccountControl } from '../../dev/fake-google/controlClient';
import type { AppDriver } from './AppDriver';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

/** Revokes the grant, then restarts the app after all access tokens have expired. */
export async function revokeGrant(
  app: AppDriver,
  page: Page,
  account: AccountControl,
): Promise<void> {
  await account.revokeTokens();
  await page.clock.setSystemTime(Date.now() + TWO_HOURS_MS);
  await app.reopen();
}
