import { expect, type Page } from '@playwright/test';

import { EVENTFUL_DRIVE, openPhoneDrive, storePhoneDrive } from '../support/phoneDrives';
import { phoneTest } from '../support/phoneTest';

const HOUR_MS = 3_600_000;
const LONG_DRIVE_NAME = 'Second qualifying run with the new turbo';
const LONG_VEHICLE_NAME = 'Nissan Silvia S15 Spec-R Aero, drift car';
const SILVIA_ID = '5b0c1f0e-6f0a-4a51-8f65-0d6c2f3f7a01';
const MX5_ID = '5b0c1f0e-6f0a-4a51-8f65-0d6c2f3f7a02';

const test = phoneTest.extend({
  /** Waits for `text`, then saves the screenshot `name`. */
  captureState: async ({ page, captureScreen }, provideFixture) => {
    await provideFixture(async (name: string, text: string | RegExp) => {
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await captureScreen(name);
    });
  },
});

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function runSql(phone, sql: string) {
  return phone.runInApp(
    ({ runtime }, script) =>
      runtime.database.runTransaction(['drives'], (transaction) => transaction.executeScript(script)),
    sql,
  );
}

async function storeVehicles(phone, hasLongContent: boolean) {
  const vehicles = [
    { id: SILVIA_ID, name: hasLongContent ? LONG_VEHICLE_NAME : 'Silvia S15' },
    { id: MX5_ID, name: 'MX-5 Turbo' },
  ];
  for (const vehicle of vehicles) {
    await phone.runInApp(({ runtime }, fields) => runtime.vehicleRepository.createVehicle(fields), {
      ...vehicle,
      ownerId: null,
      make: null,
      model: null,
      year: null,
      createdAt: 0,
    });
  }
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

  await pressButton(page, 'Show all drives');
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
  await pressButton(page, 'Delete Track session 2');
  await captureState('history-delete-synced', 'Its online copy');

  await pressButton(page, 'Delete');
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

  await pressButton(page, 'More actions');
  await captureState('drive-menu', 'This drive');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await pressButton(page, 'Save');
  await captureState('drive-rename-error', 'Enter a name.');
  await page.keyboard.press('Escape');
  await captureState('drive-rename-discard', 'Discard the new name?');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Assign vehicle');
  await captureState('drive-assign-no-vehicles', 'Add your car first');
  await storeVehicles(phone, hasLongContent);
  await captureState('drive-assign-vehicle', 'MX-5 Turbo');
  await page.getByRole('radio', { name: 'MX-5 Turbo' }).click();

  await pressButton(page, 'Delete drive');
  await captureState('drive-delete', 'Delete this drive?');
  await pressButton(page, 'Cancel');

  await phone.runInApp(({ services }) => services.fileExporter.setStorageFull(true));
  await pressButton(page, 'Export CSV');
  await captureState('drive-export-error', "Couldn't export");

  await phone.runInApp(({ services }) => {
    // Holds the export after its first chunks.
    let yieldCount = 0;
    services.clock.yieldToEventLoop = () => new Promise((resolve) => yieldCount++ < 4 && resolve());
    services.fileExporter.setStorageFull(false);
  });
  await pressButton(page, 'Share');
  await pressButton(page, 'Export CSV');
  await captureState('drive-export-progress', /Exporting… [1-9]/);

  await page.keyboard.press('Escape');
  await phone.openRoute('/drives/unknown');
  await captureState('drive-not-found', 'no longer here');
});

test('route map', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await openPhoneDrive(phone, await storePhoneDrive(phone, EVENTFUL_DRIVE));
  await pressButton(page, 'Enlarge route');
  await captureState('route-full-screen', /^Route$/);

  await phone.runInApp(({ services }) => services.networkMonitor.setOnline(false));
  await captureState('route-coordinates', 'The map needs a connection');
  await pressButton(page, 'Close route');
  await captureState('route-offline', 'Map unavailable');
});

test('Storage', async ({ page, phone, hasLongContent, captureState }) => {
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

  await pressButton(page, 'Remove Track session 2 from this phone');
  await captureState('storage-remove', 'Free up');
  await pressButton(page, 'Cancel');

  await runSql(phone, 'UPDATE drives SET stored_byte_count = stored_byte_count * 300');
  await captureState('storage-warning', 'more than 1 GB');

  await phone.runInApp(({ runtime, services }) =>
    runtime.parkedLock.reportGpsSpeed(50, services.clock.getMonotonicMs()),
  );
  await captureState('storage-parked-only', 'Parked only');
});
