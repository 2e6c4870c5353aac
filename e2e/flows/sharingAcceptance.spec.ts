import { expect } from '@playwright/test';

import { multiDeviceTest as test } from '../support/multiDeviceTest';
import { launchSignedInPhone } from '../support/phone/launchSignedInPhone';
import { storePhoneDrive } from '../support/phone/phoneDrives';
import { setOnline } from '../support/phone/phoneState';
import { rememberInterface } from '../support/phone/rememberInterface';
import { uploadKnownDrive } from '../support/web/webDrives';

test('acceptance check 8: offline sync', async ({ page, phone, laptop, server, owner }) => {
  await launchSignedInPhone(phone, server, owner);
  await rememberInterface(phone);
  await setOnline(phone, false);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await expect
    .poll(() => phone.runInApp(({ runtime }) => runtime.recorder.store.getState().sampleCount))
    .toBeGreaterThan(20);
  await page.getByRole('button', { name: 'Stop' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await phone.openRoute('/history');
  await expect(page.getByText('Pending')).toBeVisible();

  await setOnline(phone, true);
  await expect(page.getByText('Synced')).toBeVisible();

  await laptop.signIn(owner);
  await laptop.openPath('/');
  await laptop.page.getByRole('link', { name: /\w+ drive/ }).click();
  await laptop.waitForDrive();
  expect(laptop.getConsoleErrors()).toEqual([]);
});

test('acceptance check 9: access grant and revoke', async ({
  page,
  phone,
  secondPhone,
  laptop,
  server,
  owner,
  mechanic,
}) => {
  const vehicle = await owner.uploadVehicle({ name: 'Silvia S15' });
  await uploadKnownDrive(owner, { name: 'Dyno run', vehicleId: vehicle.id });
  await launchSignedInPhone(phone, server, owner);
  await launchSignedInPhone(secondPhone, server, mechanic);
  await laptop.signIn(mechanic);
  const getMechanicButton = (name: string | RegExp) => secondPhone.page.getByRole('button', { name });

  await phone.openRoute('/vehicles');
  await page.getByRole('button', { name: 'Silvia S15' }).click();
  await page.getByRole('button', { name: 'Access' }).click();
  await page.getByLabel('Their e-mail').fill(' Mechanic@Example.com');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('Invited today')).toBeVisible();

  await secondPhone.openRoute('/vehicles');
  await getMechanicButton('Shared with me').click();
  await getMechanicButton('Silvia S15').click();
  await getMechanicButton('Dyno run').click();
  await expect(secondPhone.page.getByText('Full-throttle pull').first()).toBeVisible();
  await expect(getMechanicButton(/Rename|Assign vehicle|Share link|Delete|More actions/)).toHaveCount(0);
  await laptop.openPath('/shared');
  await expect(laptop.page.getByRole('link', { name: /Silvia S15/ })).toBeVisible();

  await page.getByRole('button', { name: 'Revoke mechanic@example.com' }).click();
  await page.getByRole('button', { name: 'Revoke access' }).click();
  await expect(page.getByText('Access revoked')).toBeVisible();

  await getMechanicButton('Back').click();
  await getMechanicButton('Go to Shared with me').click();
  await expect(secondPhone.page.getByText('Nothing is shared with you')).toBeVisible();
  await laptop.page.reload({ waitUntil: 'networkidle' });
  await expect(laptop.page.getByText(/Nothing .*shared/)).toBeVisible();
  expect(laptop.getConsoleErrors()).toEqual([]);
});

test('acceptance check 10: share link', async ({ page, phone, laptop, server, owner }) => {
  await launchSignedInPhone(phone, server, owner);
  const driveId = await storePhoneDrive(phone, { name: 'Track session 3' });
  await phone.openRoute(`/drives/${driveId}`);

  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  await laptop.page.goto(await page.getByText(`${server.url}/s/`).innerText());

  await laptop.waitForDrive();
  await expect(laptop.page.getByRole('heading', { name: 'Track session 3' })).toBeVisible();
  await expect(laptop.page.getByRole('button', { name: /Share link|Rename|Delete/ })).toHaveCount(0);
  expect(laptop.getConsoleErrors()).toEqual([]);

  await page.getByRole('button', { name: 'Revoke link: Created' }).click();
  await page.getByRole('button', { name: 'Revoke link', exact: true }).click();
  await expect(page.getByText('This drive has no active links.')).toBeVisible();
  const response = await laptop.page.reload();

  expect(response.status()).toBe(404);
  await expect(laptop.page.getByRole('heading', { name: 'Link no longer available' })).toBeVisible();
});

test('a double tap on Revoke does not confirm it', async ({ page, phone, server, owner }) => {
  const drive = await uploadKnownDrive(owner);
  await owner.createShareLink(drive.id);
  await launchSignedInPhone(phone, server, owner);
  await phone.openRoute(`/drives/${drive.id}`);
  await phone.pressButton('Share');
  await phone.pressButton(/^Revoke link: Created/);
  await expect(page.getByText('It will stop working')).toBeVisible();

  await page.mouse.down();
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Revoke link: Created' })).toBeVisible();
});
