import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';
import { expect } from '@playwright/test';

import { uploadKnownDrive } from '../support/web/webDrives';
import { webTest as test } from '../support/web/webTest';

test('an invitation is listed, and empties the form', async ({ page, dashboard, owner }) => {
  await owner.uploadVehicle();
  await dashboard.signIn(owner);
  await dashboard.openPath('/vehicles');
  await page.getByRole('link', { name: /Silvia S15/ }).click();

  await page.getByRole('switch', { name: 'Include routes' }).check();
  await dashboard.submitForm({ 'E-mail': ' Tuner@Example.com ' }, 'Send invitation');

  await expect(page.getByRole('listitem')).toContainText('tuner@example.comInvited today · with routes');
  await expect(page.getByLabel('E-mail')).toHaveValue('');
});

const REFUSALS = [
  { description: "the owner's own address", email: 'owner@example.com', status: 422, message: /own/ },
  { description: 'a duplicate', email: 'mechanic@example.com', status: 409, message: /already/ },
];

for (const { description, email, status, message } of REFUSALS) {
  test(`${description} is refused beside the field`, async ({ page, dashboard, owner, mechanic }) => {
    dashboard.allowFailedRequests(status);
    const vehicle = await owner.uploadVehicle();
    await owner.grantAccess(vehicle.id, mechanic);
    await dashboard.signIn(owner);
    await dashboard.openPath(`/vehicles/${vehicle.id}`);

    await dashboard.submitForm({ 'E-mail': email }, 'Send invitation');

    await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(message);
    await expect(page.getByLabel('E-mail')).toHaveValue(email);
  });
}

test('the owner revokes access', async ({ page, dashboard, owner, mechanic }) => {
  const vehicle = await owner.uploadVehicle();
  await owner.grantAccess(vehicle.id, mechanic);
  await dashboard.signIn(owner);
  await dashboard.openPath(`/vehicles/${vehicle.id}`);

  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByRole('button', { name: 'Revoke now' }).click();

  await expect(page.getByText('Access revoked')).toBeVisible();
  expect(await mechanic.sendRequest(sharingEndpoints.listSharedVehicles, {})).toEqual({ vehicles: [] });
});

test('a revocation that did not reach the server says so', async ({
  page,
  context,
  dashboard,
  owner,
  mechanic,
}) => {
  dashboard.allowFailedRequests('ERR_INTERNET_DISCONNECTED');
  const vehicle = await owner.uploadVehicle();
  await owner.grantAccess(vehicle.id, mechanic);
  await dashboard.signIn(owner);
  await dashboard.openPath(`/vehicles/${vehicle.id}`);
  await page.getByRole('button', { name: 'Revoke' }).click();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Revoke now' }).click();

  await expect(page.getByRole('alert')).toContainText('Not revoked.');
});

test('a grantee opens a shared drive, read-only', async ({ page, dashboard, owner, mechanic }) => {
  const vehicle = await owner.uploadVehicle();
  await uploadKnownDrive(owner, { name: 'Morning drive', vehicleId: vehicle.id });
  await owner.inviteGrantee(vehicle.id, mechanic.user.email);
  await dashboard.signIn(mechanic);
  await dashboard.openPath('/shared');

  await page.getByRole('link', { name: /Silvia S15/ }).click();
  await page.getByRole('link', { name: /Morning drive/ }).click();

  await dashboard.waitForDrive();
  await expect(page.getByText('Read-only')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share link' })).toHaveCount(0);
});

test("a revoked vehicle is gone at the grantee's next request", async ({
  page,
  dashboard,
  owner,
  mechanic,
}) => {
  dashboard.allowFailedRequests(404);
  const { id: grantId } = await owner.grantAccess((await owner.uploadVehicle()).id, mechanic);
  await dashboard.signIn(mechanic);
  await dashboard.openPath('/shared');
  const vehicleLink = page.getByRole('link', { name: /Silvia S15/ });
  await expect(vehicleLink).toBeVisible();
  await owner.sendRequest(sharingEndpoints.revokeGrant, { params: { grantId } });

  await vehicleLink.click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Vehicle not available');
});
