import type { Page } from '@playwright/test';
import { formatDay } from '../src/services/dates/dayFormat';
import { getChart, getFirstTopQuery, getPastDay } from './support/dashboard';
import { expect, test } from './support/fixtures';

const STEP_COUNT = 20;

test.use({ hasTouch: true });

/** Moves a finger from the chart's middle, and keeps it down. */
async function dragFromChart(page: Page, deltaX: number, deltaY: number) {
  const { x, y, width, height } = (await getChart(page).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width / 2 + (deltaX * step) / STEP_COUNT,
          y: y + height / 2 + (deltaY * step) / STEP_COUNT,
        },
      ],
    });
  }
}

test.beforeEach(async ({ app, account, page }) => {
  await app.signIn(account);
  await expect(getFirstTopQuery(page)).toBeVisible();
});

test('scrubbing to the left edge reads out the first day', async ({ page }) => {
  await dragFromChart(page, -160, 0);

  await expect(
    page.getByText(formatDay(getPastDay(30), 'en-US', 'weekdayAndDay')),
  ).toBeVisible();
});

test('a vertical drag on the chart scrolls the screen', async ({ page }) => {
  await dragFromChart(page, 0, -300);

  await expect(
    page.getByRole('radiogroup', { name: 'Period' }),
  ).not.toBeInViewport();
});
