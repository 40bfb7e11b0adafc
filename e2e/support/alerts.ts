import type { Page } from '@playwright/test';
import type { FakePushGateway } from '../../dev/fakePushGateway';
import type { AppDriver } from './AppDriver';

export function getNotifications(page: Page) {
  return page.getByRole('article', { name: 'Notification' });
}

export async function openAlertsScreen(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Alerts/ }).click();
}

/** Turns on the phone's first rule, answers the prompt and waits for the check. */
export async function enableFirstRule(
  page: Page,
  name: string,
  answer: 'Allow' | 'Don’t allow' = 'Allow',
) {
  await page.getByRole('switch', { name }).click();
  await page.getByRole('button', { name: answer, exact: true }).click();
  await page.getByText('Last checked just now').waitFor();
}

export function runBackgroundTask(app: AppDriver) {
  return app.evaluate(({ standIns }) => standIns.backgroundTask.runHandler());
}

export function emitAlert(
  app: AppDriver,
  payload: Parameters<FakePushGateway['emitAlert']>[0],
) {
  return app.evaluate(
    ({ standIns }, value) => standIns.pushGateway.emitAlert(value),
    payload,
  );
}

/** Opens the guided step, and returns the service account's address. */
export async function openServiceAccountSheet(page: Page) {
  await page.getByRole('button', { name: /^Check even when/ }).click();
  return page.getByText(/gserviceaccount\.com$/).innerText();
}
