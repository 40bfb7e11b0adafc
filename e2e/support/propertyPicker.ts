import type { Locator, Page } from '@playwright/test';

/** Matches the rows of the property picker whose figures have loaded. */
export function getPropertyRows(page: Page): Locator {
  return page.getByRole('button', {
    name: / · (Owner|Full|Restricted).* clicks?/,
  });
}

export async function openPropertyPicker(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'switch property' }).click();
}
