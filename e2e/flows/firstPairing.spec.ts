import { expect } from '@playwright/test';

import { phoneTest as test } from '../support/phoneTest';

test('an interface paired at first launch is Live after a restart', async ({ page, phone }) => {
  const livePill = page.getByRole('button', { name: 'Connection: Live' });
  await phone.launchApp({ preferences: { safetyAcknowledged: false, hasCompletedSetup: false } });
  await page.getByRole('button', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'EMULOGGER' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Silvia S15');
  await page.keyboard.press('Enter');
  await expect(livePill).toBeVisible();

  await page.reload();

  await expect(livePill).toBeVisible();
});
