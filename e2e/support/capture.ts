import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = 'build/screenshots';

const IS_QUICK_RUN = Boolean(process.env.QUICK_SCREENSHOTS);
export const SCALE_FACTOR = IS_QUICK_RUN ? 1 : 2;

const SMALL_VIEWPORT = { width: 320, height: 640 };
export const DEFAULT_VIEWPORT = { width: 390, height: 844 };

// The default theme and viewport come last, so a test continues with them.
const THEMES = ['dark', 'light'] as const;
const ALL_VIEWPORTS = [SMALL_VIEWPORT, DEFAULT_VIEWPORT];
const VIEWPORTS_BY_THEME = IS_QUICK_RUN
  ? { dark: [SMALL_VIEWPORT], light: [DEFAULT_VIEWPORT] }
  : { dark: ALL_VIEWPORTS, light: ALL_VIEWPORTS };

// These rules concern a browser's Tab key, which the phone app never meets.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

// Chromium's Prioritized Task Scheduling API, which `page.clock` does not replace.
declare const scheduler: {
  postTask(task: () => void, options: { priority: string }): Promise<void>;
};

/** Waits for 6 idle frames without a DOM change, or 60 frames of a looping animation. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    for (let frame = 0; frame < 60 && stableFrameCount < 6; frame++) {
      await new Promise(requestAnimationFrame);
      // A deferred render changes no DOM until it commits, and a background
      // task does not run before that.
      await scheduler.postTask(() => stableFrameCount++, {
        priority: 'background',
      });
    }
    observer.disconnect();
  });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
    );
}

/**
 * Writes the current screen in every theme and viewport, with `scrollTarget` in
 * view, and checks it with axe.
 */
export async function captureScreen(
  page: Page,
  feature: string,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  for (const theme of THEMES) {
    await page.emulateMedia({ colorScheme: theme });
    for (const viewport of VIEWPORTS_BY_THEME[theme]) {
      await page.setViewportSize(viewport);
      await waitForStableLayout(page);
      if (scrollTarget) {
        await scrollTarget.scrollIntoViewIfNeeded();
        await waitForStableLayout(page);
      }
      const variant = `${theme}-${viewport.width}`;
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, feature, variant, `${name}.png`),
        animations: 'disabled',
      });
    }
    expect
      .soft(await findSeriousViolations(page), `axe: ${name}, ${theme} theme`)
      .toEqual([]);
  }
}
