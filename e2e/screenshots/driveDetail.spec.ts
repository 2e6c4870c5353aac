import { expect } from '@playwright/test';

import { LONG_DRIVE_NAME, LONG_VEHICLE_NAME } from '../support/longContent';
import { EVENTFUL_DRIVE, openPhoneDrive, storePhoneDrive } from '../support/phone/phoneDrives';
import { storePhoneVehicle } from '../support/phone/phoneState';
import { phoneTest as test } from '../support/phone/phoneTest';

/** Stores the eventful drive with a vehicle, and resolves with both ids. */
async function storeVehicleDrive(phone, hasLongContent) {
  const vehicleId = await storePhoneVehicle(phone, {
    name: hasLongContent ? LONG_VEHICLE_NAME : 'Silvia S15',
  });
  const name = hasLongContent ? LONG_DRIVE_NAME : EVENTFUL_DRIVE.name;
  return { vehicleId, driveId: await storePhoneDrive(phone, { ...EVENTFUL_DRIVE, name, vehicleId }) };
}

/** Makes every later read of samples fail, or never finish. */
function interceptSampleReads(phone, outcome: 'rejected' | 'pending') {
  return phone.runInApp(({ runtime }, isRejected) => {
    runtime.driveRepository.createChunkReader = () => () =>
      new Promise((_resolve, reject) => isRejected && reject(new Error('disk I/O error')));
  }, outcome === 'rejected');
}

test.beforeEach(({ phone }) => phone.launchApp());

test('drive detail', async ({ page, phone, captureScreen, hasLongContent }) => {
  const { driveId } = await storeVehicleDrive(phone, hasLongContent);
  await openPhoneDrive(phone, driveId);
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeInViewport({ ratio: 1 });
  await captureScreen('drive-detail');

  await page.getByRole('button', { name: /Compare pulls/ }).evaluate((row) => row.scrollIntoView(false));
  await captureScreen('drive-detail-highlights');

  await page.getByRole('button', { name: /Oil reached/ }).click();
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  await captureScreen('drive-detail-zoomed');

  await page.getByRole('button', { name: 'More channels' }).click();
  await page.getByRole('switch', { name: /Ignition angle/ }).click();
  await captureScreen('drive-detail-more-channels');

  const laneSwitches = page.getByRole('switch', { checked: true });
  while ((await laneSwitches.count()) > 0) await laneSwitches.first().click();
  await expect(page.getByText('Nothing on the chart')).toBeVisible();
  await captureScreen('drive-detail-no-lanes');
});

test('drive detail without a route or a problem', async ({ page, phone, captureScreen }) => {
  const driveId = await storePhoneDrive(phone, {
    mode: 'road',
    durationMs: 375_000,
    hasRoute: false,
    isColdStart: true,
  });
  await openPhoneDrive(phone, driveId);
  await captureScreen('drive-detail-no-route');

  await page.getByText('No problems found').scrollIntoViewIfNeeded();
  await captureScreen('drive-detail-no-problems');

  await phone.openRoute(`/drives/${driveId}/pulls`);
  await expect(page.getByText('No pulls in this drive')).toBeVisible();
  await captureScreen('compare-pulls-no-pulls');
});

test('drive detail without engine data', async ({ page, phone, captureScreen }) => {
  await openPhoneDrive(phone, await storePhoneDrive(phone, { gaps: [{ startMs: 0, durationMs: 61_000 }] }));

  await expect(page.getByText('No engine data', { exact: true })).toBeVisible();
  await captureScreen('drive-detail-no-engine-data');
});

test('drive detail with a damaged chunk', async ({ page, phone, captureScreen }) => {
  const driveId = await storePhoneDrive(phone, { durationMs: 300_000 });
  await phone.runInApp(({ runtime }) =>
    runtime.database.runTransaction([], (transaction) =>
      transaction.runStatement("UPDATE drive_samples SET chunk = '{' WHERE chunk_index = 2", []),
    ),
  );
  await openPhoneDrive(phone, driveId);

  await expect(page.getByText('Part of this drive is damaged')).toBeVisible();
  await captureScreen('drive-detail-damaged');
});

test('drive detail and pulls while loading', async ({ page, phone, captureScreen }) => {
  const driveId = await storePhoneDrive(phone, { durationMs: 300_000 });
  await interceptSampleReads(phone, 'pending');
  await phone.openRoute(`/drives/${driveId}`);
  await expect(page.getByRole('switch', { name: 'RPM …' })).toBeVisible();
  await captureScreen('drive-detail-loading-samples');

  await page.getByRole('button', { name: /Compare pulls/ }).click();
  await expect(page.getByRole('button', { name: 'Remove pull 1' })).toBeVisible();
  await captureScreen('compare-pulls-loading');

  await phone.runInApp(({ runtime, router }) => {
    runtime.driveRepository.findDrive = () => new Promise(() => undefined);
    router.push('/drives/other');
  });
  await expect(page.getByText('Opening the drive…')).toBeVisible();
  await captureScreen('drive-detail-loading');
});

test('drive detail and pulls after a read error', async ({ page, phone, captureScreen }) => {
  const driveId = await storePhoneDrive(phone, { durationMs: 300_000 });
  await interceptSampleReads(phone, 'rejected');
  await phone.openRoute(`/drives/${driveId}`);
  await expect(page.getByText("Couldn't load the details")).toBeVisible();
  await captureScreen('drive-detail-read-error');

  await page.getByRole('button', { name: /Compare pulls/ }).click();
  await expect(page.getByText("Couldn't load every pull")).toBeVisible();
  await captureScreen('compare-pulls-read-error');

  await phone.openRoute('/drives/other/pulls');
  await expect(page.getByText("Couldn't load the pulls")).toBeVisible();
  await captureScreen('compare-pulls-unavailable');
});

test('compare pulls', async ({ page, phone, captureScreen, hasLongContent }) => {
  const { driveId, vehicleId } = await storeVehicleDrive(phone, hasLongContent);
  await storePhoneDrive(phone, { seed: 5, name: 'Before the tune', durationMs: 200_000, vehicleId });
  await phone.openRoute(`/drives/${driveId}/pulls`);
  await expect(page.getByRole('img', { name: /Boost chart/ })).toBeVisible();
  await captureScreen('compare-pulls');

  await page.getByRole('button', { name: /Before the tune/ }).click();
  const otherPulls = page.getByRole('dialog').getByRole('checkbox');
  for (const index of [0, 1, 2]) await otherPulls.nth(index).click();
  await captureScreen('compare-pulls-other-drive');

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText(/Four pulls at most/)).toHaveCount(0);
  await captureScreen('compare-pulls-lists');

  await page.getByRole('img', { name: /Boost chart/ }).scrollIntoViewIfNeeded();
  await captureScreen('compare-pulls-four');

  for (const number of [1, 2, 3, 4]) {
    await page.getByRole('button', { name: `Remove pull ${number}` }).click();
  }
  await expect(page.getByText('No pulls chosen')).toBeVisible();
  await captureScreen('compare-pulls-none-chosen');
});
