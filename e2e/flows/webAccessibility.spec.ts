import { expect } from '@playwright/test';

import { declareWebStateTests } from '../support/web/webStates';
import { LAPTOP_VIEWPORT, webTest as test } from '../support/web/webTest';

const VARIANTS = [
  { colorScheme: 'dark', viewport: LAPTOP_VIEWPORT, hasLongContent: false },
  { colorScheme: 'light', viewport: { width: 360, height: 740 }, hasLongContent: true },
] as const;

for (const variant of VARIANTS) {
  test.describe(`${variant.colorScheme} at ${variant.viewport.width} px: no axe violation and no sideways scroll`, () => {
    test.use(variant);

    declareWebStateTests(async ({ name, dashboard }) => {
      const pageWidth = await dashboard.page.evaluate(() => document.documentElement.scrollWidth);

      expect.soft(await dashboard.findAxeViolations(), name).toEqual([]);
      expect.soft(pageWidth, name).toBe(variant.viewport.width);
    });
  });
}
