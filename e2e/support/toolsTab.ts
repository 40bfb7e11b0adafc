import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { getButton } from './controls';

/** PageSpeed calls carry no account, so a test with faults needs its own URL. */
export function createUniqueUrl(): string {
  return `https://trailnotes.example/trips/${randomUUID().slice(0, 8)}`;
}

export function openToolsTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Tools' }).click();
}

export async function runSpeedTest(page: Page, url: string): Promise<void> {
  await page.getByRole('textbox', { name: 'URL to test' }).fill(url);
  await getButton(page, 'Run').click();
}

export function getScoreGauge(page: Page): Locator {
  return page.getByRole('img', { name: /^Performance score \d+ of 100$/ });
}

export function getScoredRows(page: Page): Locator {
  return getButton(page, /, Score \d+, /);
}
