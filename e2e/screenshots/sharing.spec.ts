import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';
import { generateDrive } from '@engine-telemetry/core/dev/generateDrive';
import { expect, mergeTests } from '@playwright/test';

import { buildDriveUpload } from '../../apps/server/dev/buildDriveUpload';
import { LONG_VEHICLE_NAME } from '../support/longContent';
import { launchSignedInPhone } from '../support/phone/launchSignedInPhone';
import { storePhoneDrive } from '../support/phone/phoneDrives';
import { setOnline, storePhoneVehicle } from '../support/phone/phoneState';
import { phoneTest } from '../support/phone/phoneTest';
import { serverTest } from '../support/serverTest';

const HOUR_MS = 3_600_000;
const LONG_EMAIL = 'service.department@northamptonshire-performance.example.com';
const FOREIGN_OWNERS = [
  {
    name: 'only-on-phone',
    ownerId: null,
    vehicleText: 'only on this phone',
    driveText: 'Not in your account',
  },
  {
    name: 'other-account',
    ownerId: 'other',
    vehicleText: 'belongs to another',
    driveText: 'In another account',
  },
];

const test = mergeTests(phoneTest, serverTest).extend({
  vehicle: async ({ owner, hasLongContent }, provideFixture) => {
    await provideFixture(
      await owner.uploadVehicle({
        name: hasLongContent ? LONG_VEHICLE_NAME : 'Silvia S15',
      }),
    );
  },
});

test('vehicle access', async ({ phone, server, owner, mechanic, vehicle, hasLongContent, captureState }) => {
  await launchSignedInPhone(phone, server, owner);
  await phone.openRoute(`/vehicles/${vehicle.id}/access`);
  await captureState('access-empty', 'Only you');

  await owner.grantAccess(vehicle.id, mechanic, true);
  await owner.inviteGrantee(vehicle.id, hasLongContent ? LONG_EMAIL : 'garage@example.com');
  await setOnline(phone, false);
  await phone.fillField('Their e-mail', mechanic.user.email);
  await phone.pressButton('Send invitation');
  await captureState('access-offline', "Can't send the invitation");

  await setOnline(phone, true);
  await phone.pressButton('Send invitation');
  await captureState('access-field-error', 'This person already has access.');
  await captureState('access-list', 'Invited today');

  await phone.pressButton('Revoke mechanic@example.com');
  await captureState('access-revoke', 'Revoke access?');
  await phone.pressButton('Revoke access');
  await captureState('access-revoked', 'Access revoked');
});

test('vehicle access before the vehicle has synced', async ({
  phone,
  server,
  owner,
  vehicle,
  captureState,
}) => {
  const localVehicle = { ...vehicle, id: crypto.randomUUID(), ownerId: owner.user.id };
  await launchSignedInPhone(phone, server, owner);
  await setOnline(phone, false);
  await phone.runInApp(async ({ runtime }, newVehicle) => {
    await runtime.preferences.updatePreferences({ syncEnabled: false });
    await runtime.vehicleRepository.createVehicle(newVehicle);
  }, localVehicle);

  await phone.openRoute(`/vehicles/${localVehicle.id}/access`);
  await captureState('access-sync-off', 'Sync is off');
  await phone.pressButton('Turn on sync');
  await phone.pressButton('Sync now');
  await captureState('access-not-synced', 'It could not be uploaded.');
  await phone.runInApp(({ runtime }) => runtime.accountSession.signOut());
  await captureState('access-signed-out', 'You are signed out');
});

test('a vehicle and a drive outside the account', async ({ phone, server, owner, captureState }) => {
  await launchSignedInPhone(phone, server, owner);
  await setOnline(phone, false);
  const vehicleId = await storePhoneVehicle(phone, { name: 'MX-5 Turbo' });
  const driveId = await storePhoneDrive(phone, { vehicleId });

  for (const { name, ownerId, vehicleText, driveText } of FOREIGN_OWNERS) {
    await phone.runInApp(
      ({ runtime }, id) =>
        runtime.database.runTransaction(['vehicles', 'drives'], async (transaction) => {
          await transaction.runStatement('UPDATE vehicles SET owner_id = ?', [id]);
          await transaction.runStatement('UPDATE drives SET owner_id = ?', [id]);
        }),
      ownerId,
    );
    await phone.openRoute(`/vehicles/${vehicleId}/access`);
    await captureState(`access-${name}`, vehicleText);

    await phone.openRoute(`/drives/${driveId}`);
    await phone.pressButton('Share');
    await captureState(`share-${name}`, driveText);
    await phone.page.keyboard.press('Escape');
    await phone.pressButton('Back');
  }
});

test('share link sheet', async ({ phone, server, owner, vehicle, captureState }) => {
  await launchSignedInPhone(phone, server, owner);
  await setOnline(phone, false);
  const driveId = await storePhoneDrive(phone, {
    name: 'Track session 3',
    durationMs: 240_000,
    vehicleId: vehicle.id,
  });
  await phone.openRoute(`/drives/${driveId}`);
  await phone.pressButton('Share');
  await captureState('share-not-synced', 'Waiting to upload');

  await setOnline(phone, true);
  await captureState('share-no-links', 'This drive has no active links.');
  await phone.page.getByRole('radio', { name: '30 days' }).click();
  await phone.page.getByRole('switch', { name: 'Include route' }).click();
  await phone.pressButton('Create link');
  await captureState('share-created', 'Your link is ready');
  await phone.pressButton('New link');
  await captureState('share-active-links', 'with route');

  await setOnline(phone, false);
  await phone.pressButton(/^Revoke link:/);
  await phone.pressButton('Revoke link');
  await captureState('share-revoke-offline', 'The link may still work.');
});

test('shared with me', async ({ phone, server, owner, mechanic, vehicle, hasLongContent, captureState }) => {
  await launchSignedInPhone(phone, server, mechanic);
  await setOnline(phone, false);
  await phone.openRoute('/vehicles/shared');
  await captureState('shared-offline', "Can't load shared vehicles");
  await setOnline(phone, true);
  await captureState('shared-empty', 'Nothing is shared with you');

  for (const seed of [1, 2, 3]) {
    const { chunks, startedAt } = generateDrive({
      seed,
      durationMs: 240_000,
      startedAt: Date.now() - seed ** 3 * HOUR_MS,
    });
    await owner.uploadDrive(
      await buildDriveUpload({ chunks, startedAt, name: `Track session ${4 - seed}`, vehicleId: vehicle.id }),
    );
  }
  const grant = await owner.inviteGrantee(vehicle.id, mechanic.user.email);
  const otherOwner = await server.createAccount(hasLongContent ? LONG_EMAIL : 'sam@example.com');
  const otherVehicle = await otherOwner.uploadVehicle({
    name: 'Track MX-5',
    make: 'Mazda',
    model: 'MX-5',
    year: 1994,
  });
  await otherOwner.inviteGrantee(otherVehicle.id, mechanic.user.email, true);
  await phone.pressButton('Check again');
  await captureState('shared-vehicles', 'Silvia S15');

  await phone.pressButton(/Track MX-5/);
  await captureState('shared-history-empty', 'They appear here');
  await phone.pressButton('Back');
  await phone.pressButton(/Silvia S15/);
  await captureState('shared-history', 'Track session 3');
  await phone.pressButton(/Track session 3/);
  await expect(phone.page.getByText('Route not shared')).toBeVisible();
  await phone.page.waitForLoadState('networkidle');
  await captureState('shared-drive', 'Route not shared');

  await owner.sendRequest(sharingEndpoints.revokeGrant, { params: { grantId: grant.id } });
  await phone.pressButton('Back');
  await captureState('shared-revoked', 'No longer shared with you');
});
