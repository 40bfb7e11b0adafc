import type { Page } from '@playwright/test';
import type { SharedFile } from '../../src/platform/Sharing';
import type { AppDriver } from './AppDriver';
import { pressButton } from './controls';

async function closeShareSheet(page: Page) {
  await page
    .getByRole('dialog', { name: 'Share', exact: true })
    .getByRole('button')
    .click();
}

/** Closes the share sheet and returns the content of its file. */
export async function receiveFile(app: AppDriver, page: Page) {
  await closeShareSheet(page);
  const file = await app.evaluate(({ standIns }) =>
    standIns.sharing.files.at(-1),
  );
  return Buffer.from((file as SharedFile).base64, 'base64');
}

/** Shares the open report as a link and returns its URL. */
export async function createLink(app: AppDriver, page: Page) {
  await pressButton(page, 'Share as link');
  await pressButton(page, 'Create link');
  await closeShareSheet(page);
  return app.evaluate(({ standIns }) => standIns.sharing.messages.at(-1)!.url!);
}

export async function openWidgetScreen(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Widget/);
}

export async function chooseWidgetProperty(page: Page, name: string) {
  await pressButton(page, /Shown on your home screen/);
  await page.getByRole('radio', { name }).click();
}
