import { expect } from '@playwright/test';

import { completeFirstLaunch } from '../support/phone/phoneForms';
import { phoneTest as test } from '../support/phone/phoneTest';

test('an interface paired at first launch is Live after a restart', async ({ page, phone }) => {
  const livePill = page.getByRole('button', { name: 'Connection: Live' });
  await completeFirstLaunch(phone);
  await expect(livePill).toBeVisible();

  await page.reload();

  await expect(livePill).toBeVisible();
});
