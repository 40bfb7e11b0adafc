import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}
