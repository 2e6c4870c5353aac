import { expect } from '@playwright/test';

import { phoneTest as test } from '../support/phone/phoneTest';

test('dragging a tile to the top makes it the first dial', async ({ page, phone }) => {
  await phone.launchApp({ preferences: { tileOrder: ['rpm', 'boost', 'speed'] } });
  await phone.openRoute('/tiles');
  await page.getByLabel(/^Reorder Speed/).hover();
  const target = await page.getByLabel(/^Reorder RPM/).boundingBox();

  await page.mouse.down();
  await page.mouse.move(target.x + 20, target.y + 10, { steps: 60 });
  await page.mouse.up();
  await expect(page.getByLabel('Reorder Speed, position 1')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(() => phone.runInApp(({ runtime }) => runtime.preferences.store.getState().tileOrder))
    .toEqual(['speed', 'rpm', 'boost']);
});
