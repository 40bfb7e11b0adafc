import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = 'build/screenshots';

// The default viewport and theme come last, so a test continues with them.
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const THEMES = ['dark', 'light'] as const;

// These rules concern a browser's Tab key, which the phone app never meets.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Waits for 6 frames without a DOM change, or 60 frames of a looping animation. */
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
      stableFrameCount++;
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

/** Writes the current screen in every theme and viewport, and checks it with axe. */
export async function captureScreen(
  page: Page,
  feature: string,
  name: string,
): Promise<void> {
  for (const theme of THEMES) {
    await page.emulateMedia({ colorScheme: theme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitForStableLayout(page);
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
