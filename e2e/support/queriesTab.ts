import type { Locator, Page } from '@playwright/test';
import { parse } from 'papaparse';
import type { AppDriver } from './AppDriver';
import { getButton } from './controls';

export async function openQueriesTab(page: Page, segment = 'All') {
  await page.getByRole('tab', { name: 'Queries' }).click();
  await chooseSegment(page, segment);
}

export async function chooseSegment(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Picks an option of the sheet that the button named `buttonName` opens. */
export async function chooseInSheet(
  page: Page,
  buttonName: RegExp,
  optionName: string | RegExp,
) {
  await getButton(page, buttonName).click();
  await chooseSegment(page, optionName);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Finds the mounted rows. A list recycles them, so their order is arbitrary. */
export function getRows(page: Page): Locator {
  return getButton(page, /, (Clicks|Impressions|CTR|Avg\. position) \d/);
}

export function getRow(page: Page, title: string): Locator {
  return getRows(page).filter({ has: page.getByText(title, { exact: true }) });
}

export function getChart(page: Page, metricLabel: string): Locator {
  return page.getByRole('img', { name: `${metricLabel} by day` });
}

export async function typeFilter(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^Filter/ }).fill(text);
}

export async function addKeywords(page: Page, keywords: string[]) {
  await getButton(page, 'Add keywords').click();
  await page
    .getByRole('textbox', { name: 'Keywords' })
    .fill(keywords.join('\n'));
  await getButton(page, 'Add to watchlist').click();
}

/** Scrolls whatever is in the middle of the screen by `distance` points. */
export async function scrollScreen(page: Page, distance: number) {
  await page.mouse.move(160, 450);
  await page.mouse.wheel(0, distance);
}

/** Presses Export, and returns the name and the cells of the shared file. */
export async function exportList(app: AppDriver, page: Page) {
  await getButton(page, 'Export as CSV').click();
  await page.getByRole('dialog', { name: 'Share' }).waitFor();
  const [file] = await app.evaluate(({ standIns }) => standIns.sharing.files);
  const { name, base64 } = file as { name: string; base64: string };
  const text = Buffer.from(base64, 'base64').toString();
  return { name, lines: parse<string[]>(text).data };
}
