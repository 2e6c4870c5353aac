import { LONG_DRIVE_NAME, LONG_VEHICLE_NAME } from '../support/longContent';
import { EVENTFUL_DRIVE, openPhoneDrive, storePhoneDrive } from '../support/phone/phoneDrives';
import { setOnline, storePhoneVehicle } from '../support/phone/phoneState';
import { phoneTest as test } from '../support/phone/phoneTest';

const HOUR_MS = 3_600_000;
const SILVIA_ID = '5b0c1f0e-6f0a-4a51-8f65-0d6c2f3f7a01';
const MX5_ID = '5b0c1f0e-6f0a-4a51-8f65-0d6c2f3f7a02';

function runSql(phone, sql: string) {
  return phone.runInApp(
    ({ runtime }, script) =>
      runtime.database.runTransaction(['drives'], (transaction) => transaction.executeScript(script)),
    sql,
  );
}

async function storeVehicles(phone, hasLongContent: boolean) {
  await storePhoneVehicle(phone, { id: SILVIA_ID, name: hasLongContent ? LONG_VEHICLE_NAME : 'Silvia S15' });
  await storePhoneVehicle(phone, { id: MX5_ID, name: 'MX-5 Turbo' });
}

async function storeDrives(phone, hasLongContent: boolean, [trackCarId, roadCarId] = [null, null]) {
  const drives = [
    { ...EVENTFUL_DRIVE, name: hasLongContent ? LONG_DRIVE_NAME : 'Track session 3', vehicleId: trackCarId },
    {
      name: 'Track session 2',
      seed: 2,
      durationMs: 1_182_000,
      startedAt: Date.now() - 2 * HOUR_MS,
      vehicleId: trackCarId,
    },
    {
      name: 'Morning drive',
      seed: 3,
      mode: 'road',
      durationMs: 750_000,
      startedAt: Date.now() - 115 * HOUR_MS,
      vehicleId: roadCarId,
      state: 'interrupted',
    },
    {
      name: 'Shakedown',
      mode: 'road',
      hasRoute: false,
      durationMs: 95_000,
      startedAt: Date.now() - 116 * HOUR_MS,
    },
  ];
  for (const drive of drives) await storePhoneDrive(phone, drive);
}

test('History', async ({ page, phone, hasLongContent, captureState }) => {
  await phone.launchApp();
  await phone.openRoute('/history');
  await captureState('history-empty', 'No drives yet');

  await storeVehicles(phone, hasLongContent);
  await page.getByRole('radio', { name: 'MX-5 Turbo' }).click();
  await captureState('history-empty-filter', 'No drives with');

  await phone.pressButton('Show all drives');
  await storeDrives(phone, hasLongContent, [SILVIA_ID, MX5_ID]);
  await runSql(
    phone,
    `UPDATE drives SET owner_id = 'owner', sync_state = 'pending' WHERE vehicle_id IS NOT NULL;
     UPDATE drives SET sync_state = 'synced', synced_updated_at = updated_at WHERE name = 'Track session 2';
     UPDATE drives SET sync_state = 'failed' WHERE name = 'Morning drive'`,
  );
  await captureState('history', 'Synced');

  const { x, y, width } = await page.getByRole('button', { name: 'Open Track session 2' }).boundingBox();
  await page.mouse.move(x + width - 20, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + width - 128, y + 60, { steps: 9 });
  await captureState('history-swipe', 'Track session 2');
  await page.mouse.up();
  await phone.pressButton('Delete Track session 2');
  await captureState('history-delete-synced', 'Its online copy');

  await phone.pressButton('Delete');
  await runSql(phone, 'UPDATE drives SET stored_byte_count = 410e6');
  await captureState('history-notices', 'Drives take up');

  await runSql(phone, 'ALTER TABLE drives RENAME COLUMN summary TO unreadable');
  await captureState('history-error', "Couldn't read your drives");
});

test('drive actions', async ({ page, phone, hasLongContent, captureState }) => {
  await phone.launchApp();
  await openPhoneDrive(
    phone,
    await storePhoneDrive(phone, {
      name: hasLongContent ? LONG_DRIVE_NAME : 'Track session 3',
      durationMs: 300_000,
      state: 'interrupted',
    }),
  );
  await captureState('drive-interrupted', 'the app closed');

  await phone.pressButton('More actions');
  await captureState('drive-menu', 'This drive');
  await phone.pressButton('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await phone.pressButton('Save');
  await captureState('drive-rename-error', 'Enter a name.');
  await page.keyboard.press('Escape');
  await captureState('drive-rename-discard', 'Discard the new name?');
  await phone.pressButton('Discard');

  await phone.pressButton('Assign vehicle');
  await captureState('drive-assign-no-vehicles', 'Add your car first');
  await storeVehicles(phone, hasLongContent);
  await captureState('drive-assign-vehicle', 'MX-5 Turbo');
  await page.getByRole('radio', { name: 'MX-5 Turbo' }).click();

  await phone.pressButton('Delete drive');
  await captureState('drive-delete', 'Delete this drive?');
  await phone.pressButton('Cancel');

  await phone.runInApp(({ services }) => services.fileExporter.setStorageFull(true));
  await phone.pressButton('Export CSV');
  await captureState('drive-export-error', "Couldn't export");

  await phone.runInApp(({ services }) => {
    // Holds the export after its first chunks.
    let yieldCount = 0;
    services.clock.yieldToEventLoop = () => new Promise((resolve) => yieldCount++ < 4 && resolve());
    services.fileExporter.setStorageFull(false);
  });
  await phone.pressButton('Share');
  await phone.pressButton('Export CSV');
  await captureState('drive-export-progress', page.getByText(/Exporting… [1-9]/));

  await page.keyboard.press('Escape');
  await phone.openRoute('/drives/unknown');
  await captureState('drive-not-found', 'no longer here');
});

test('route map', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await openPhoneDrive(phone, await storePhoneDrive(phone, EVENTFUL_DRIVE));
  await phone.pressButton('Enlarge route');
  await captureState('route-full-screen', page.getByText(/^Route$/));

  await setOnline(phone, false);
  await captureState('route-coordinates', 'The map needs a connection');
  await phone.pressButton('Close route');
  await captureState('route-offline', 'Map unavailable');
});

test('Storage', async ({ phone, hasLongContent, captureState }) => {
  await phone.launchApp();
  await phone.openRoute('/settings/storage');
  await captureState('storage-empty', 'No drives on this phone');

  await storePhoneDrive(phone, { name: 'Dyno warm-up', durationMs: 900_000, mode: 'parked' });
  await phone.runInApp(({ runtime }) =>
    runtime.accountSession.signIn({ email: 'owner@example.com', password: 'telemetry' }),
  );
  await storeDrives(phone, hasLongContent);
  await phone.runInApp(({ runtime }) => runtime.syncEngine.syncNow());
  await captureState('storage', '5 drives');

  await phone.pressButton('Remove Track session 2 from this phone');
  await captureState('storage-remove', 'Free up');
  await phone.pressButton('Cancel');

  await runSql(phone, 'UPDATE drives SET stored_byte_count = stored_byte_count * 300');
  await captureState('storage-warning', 'more than 1 GB');

  await phone.runInApp(({ runtime, services }) =>
    runtime.parkedLock.reportGpsSpeed(50, services.clock.getMonotonicMs()),
  );
  await captureState('storage-parked-only', 'Parked only');
});
