import type { Locator, Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { getButton } from './controls';
import { expect, test as baseTest } from './fixtures';

type SignInOptions = Parameters<AppDriver['signIn']>[1];

export const test = baseTest.extend<{
  /** Signs in as `account` and opens the Index tab. */
  startAtIndex: (options?: SignInOptions) => Promise<void>;
}>({
  startAtIndex: ({ app, account, page }, provide) =>
    provide(async options => {
      await app.signIn(account, options);
      await openIndexTab(page);
    }),
});

export const INDEXED_PAGE = 'https://trailnotes.example/guides/winter-layering';

/** Finds the row of a sitemap or a page, whose name starts with its `path`. */
export function getPathRow(page: Page, path: string): Locator {
  return getButton(page, new RegExp(`^${path}( |$)`));
}

export function openIndexTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Index' }).click();
}

export async function inspectUrl(page: Page, url: string): Promise<void> {
  await page.getByRole('textbox', { name: 'URL to inspect' }).fill(url);
  await getButton(page, 'Inspect').click();
}

export async function spendFreeInspections(page: Page): Promise<void> {
  for (let count = 1; count <= 10; count++) {
    await inspectUrl(page, `/drafts/${count}`);
    await expect(page.getByLabel(/^Coverage: /)).toBeVisible();
    await getButton(page, 'Back').click();
  }
}

export async function submitSitemap(page: Page, text: string): Promise<void> {
  await getButton(page, 'Submit a sitemap').click();
  await page.getByRole('textbox', { name: 'Sitemap address' }).fill(text);
  await getButton(page, /^Submit( again)?$/).click();
}

export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  const { x, y, width, height } = (await row.boundingBox())!;
  await mouse.move(x + width - 40, y + height / 2);
  await mouse.down();
  await mouse.move(x + 40, y + height / 2, { steps: 12 });
  await mouse.up();
}
