import { expect } from '@playwright/test';

import { phoneTest as test } from '../support/phone/phoneTest';

test('a second tap on "Send a test alert" does not land on the alarm tone switch', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  await phone.openRoute('/settings/alerts');
  const button = page.getByRole('button', { name: 'Send a test alert' });
  await button.hover();
  const buttonBox = await button.boundingBox();

  await button.click();
  await expect(page.getByRole('button', { name: /^Test alert/ })).toBeVisible();

  const switchBox = await page.getByRole('switch', { name: 'Alarm tone' }).boundingBox();
  expect(switchBox.y + switchBox.height).toBeLessThan(buttonBox.y + buttonBox.height / 2);
});
