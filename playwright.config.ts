import { defineConfig } from '@playwright/test';
import { requireChromium } from './dev/launch/prerequisites';
import { DEFAULT_VIEWPORT, SCALE_FACTOR } from './e2e/support/capture';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: DEFAULT_VIEWPORT,
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireChromium(),
      args: [
        '--disable-gpu',
        '--font-render-hinting=none',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
      teardown: 'contact-sheets',
      use: { deviceScaleFactor: SCALE_FACTOR },
    },
    { name: 'contact-sheets', testMatch: 'contactSheets.teardown.ts' },
  ],
});
