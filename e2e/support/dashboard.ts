import type { Page } from '@playwright/test';
import { formatPeriod } from '../../src/services/dates/dayFormat';
import { getReportingDay, shiftByDays } from '../../src/services/dates/days';

/** The fake Google's latest final day is `getPastDay(3)`. */
export function getPastDay(daysAgo: number) {
  return shiftByDays(getReportingDay(Date.now()), -daysAgo);
}

export function formatPastPeriod(startDaysAgo: number, endDaysAgo: number) {
  const period = {
    startDate: getPastDay(startDaysAgo),
    endDate: getPastDay(endDaysAgo),
  };
  return formatPeriod(period, 'en-US', getPastDay(0));
}

export function getMetricCards(page: Page) {
  return page.getByRole('radiogroup', { name: 'Metric' }).getByRole('radio');
}

export function getDatesButton(page: Page) {
  return page.getByRole('button', { name: /^Date range/ });
}

export function getChart(page: Page) {
  return page.getByRole('img', { name: / by (day|week|month), / });
}

export function getFirstTopQuery(page: Page) {
  return page.getByRole('button', { name: /impressions? ·/ }).first();
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name }).click();
}

export async function applyPeriod(page: Page) {
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Opens the period picker and types both dates. */
export async function typePeriod(
  page: Page,
  startText: string,
  endText: string,
) {
  await getDatesButton(page).click();
  await page.getByRole('textbox', { name: 'Start' }).fill(startText);
  await page.getByRole('textbox', { name: 'End' }).fill(endText);
}

/** Drags from the chart's middle to `fraction` of its width, and keeps pressing. */
export async function scrubChart(page: Page, fraction: number) {
  const { x, y, width, height } = (await getChart(page).boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 8 });
}
