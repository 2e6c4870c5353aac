import { expect, type Page } from '@playwright/test';

import { uploadKnownDrive } from '../support/web/webDrives';
import { LAPTOP_VIEWPORT, webTest as test } from '../support/web/webTest';

test.use({ viewport: LAPTOP_VIEWPORT });

test.beforeEach(async ({ page, dashboard, owner }) => {
  const { id: vehicleId } = await owner.uploadVehicle();
  await uploadKnownDrive(owner, { name: 'Old tune', vehicleId });
  const drive = await uploadKnownDrive(owner, { name: 'New tune', vehicleId });
  await dashboard.signIn(owner);
  await dashboard.openPath(`/drives/${drive.id}`);
  await page.getByRole('button', { name: 'Compare pulls' }).click();
});

function getComparedPulls(page: Page) {
  return page.getByRole('table', { name: 'Compared pulls' }).getByRole('rowheader');
}

test('each pull shows its boost, mixture and ignition angle at the cursor', async ({ page }) => {
  await page.getByRole('slider', { name: 'RPM cursor' }).fill('5000');

  await expect(page.getByRole('row', { name: /1:10/ }).getByRole('cell')).toContainText([
    '1.10',
    '11.8',
    '12.0',
  ]);
});

test('a pull of another drive of the vehicle can be added', async ({ page }) => {
  await page.getByLabel('Show pulls from').selectOption({ index: 1 });

  await page.getByRole('button', { name: /Pull at 0:10/ }).click();

  await expect(getComparedPulls(page)).toHaveText([/New tune/, /New tune/, /Old tune/]);
});

test('a fifth pull cannot be added', async ({ page }) => {
  await page.getByRole('button', { name: /Pull at 2:10/ }).click();
  await page.getByRole('button', { name: /Pull at 3:10/ }).click();

  await expect(page.getByRole('button', { name: /Pull at 4:10/ })).toBeDisabled();
});

test('a pull keeps its number when another is removed', async ({ page }) => {
  await page.getByRole('button', { name: 'Remove pull 1' }).click();

  await expect(getComparedPulls(page)).toHaveText([/^2New tune1:10/]);
});

test('Escape closes the comparison and returns the focus', async ({ page }) => {
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Compare pulls' })).toBeFocused();
});
