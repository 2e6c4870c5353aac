import path from 'node:path';

import { test as playwrightTest } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

interface BaseFixtures {
  hasLongContent: boolean;
  captureScreen: (name: string) => Promise<void>;
}

export const baseTest = playwrightTest.extend<BaseFixtures>({
  /** True in the screenshot variants that use imperial units and 40-character names. */
  hasLongContent: [false, { option: true }],

  /** Saves `screenshots/<variant>/<name>.png`. */
  captureScreen: async ({ page }, provideFixture, testInfo) => {
    const variantName = testInfo.project.name.replace('screenshots-', '');
    await provideFixture(async (name) => {
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, variantName, `${name}.png`),
        animations: 'disabled',
      });
    });
  },
});
