import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import { expect } from '@playwright/test';

import { buildChunks } from '../../apps/server/test/testData';
import { uploadKnownDrive } from '../support/web/webDrives';
import { webTest as test } from '../support/web/webTest';

test.beforeEach(({ dashboard, owner }) => dashboard.signIn(owner));

test('a drive opens from the list', async ({ page, dashboard, owner }) => {
  await uploadKnownDrive(owner, { name: 'Morning drive' });
  await dashboard.openPath('/');

  await page.getByRole('link', { name: /Morning drive/ }).press('Enter');

  await expect(dashboard.chartCursor).toBeVisible();
  await expect(page).toHaveTitle('Morning drive · Engine Telemetry');
});

test('the list filters by vehicle', async ({ page, dashboard, owner }) => {
  const vehicle = await owner.uploadVehicle({ name: 'MX-5 Turbo' });
  await uploadKnownDrive(owner, { name: 'Assigned drive', vehicleId: vehicle.id });
  await uploadKnownDrive(owner, { name: 'Other drive' });
  await dashboard.openPath('/');

  await page.getByRole('link', { name: 'MX-5 Turbo', exact: true }).click();

  await expect(page.getByRole('listitem')).toHaveText([/^Assigned drive/]);
});

test('the list of a deleted vehicle says so instead of looking empty', async ({ page, dashboard, owner }) => {
  dashboard.allowFailedRequests(404);
  const { id: vehicleId } = await owner.uploadVehicle();
  await owner.sendRequest(syncEndpoints.deleteVehicle, { params: { vehicleId } });

  await dashboard.openPath(`/?vehicle=${vehicleId}`);

  await expect(page.getByText('Vehicle not available')).toBeVisible();
});

test('older drives load on request', async ({ page, dashboard, owner }) => {
  for (let index = 0; index < 31; index += 1) {
    await uploadKnownDrive(owner, {
      name: `Drive #${index}.`,
      startedAt: index * 60_000,
      chunks: buildChunks(10),
    });
  }
  await dashboard.openPath('/');
  await expect(page.getByRole('listitem')).toHaveCount(30);

  await page.getByRole('button', { name: 'Show older drives' }).click();

  await expect(page.getByRole('listitem').nth(30)).toContainText('Drive #0.');
});

test('a list that failed to load can be retried', async ({ page, dashboard, owner }) => {
  dashboard.allowFailedRequests('ERR_FAILED');
  await uploadKnownDrive(owner, { name: 'Morning drive' });
  await page.route('**/api/drives', (route) => route.abort());
  await dashboard.openPath('/');
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await page.unroute('**/api/drives');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Morning drive')).toBeVisible();
});

test('the first chart needs no samples, and failed samples can be retried', async ({
  page,
  dashboard,
  owner,
}) => {
  dashboard.allowFailedRequests('ERR_FAILED');
  const drive = await uploadKnownDrive(owner);
  await page.route(/\/chunks/, (route) => route.abort(), { times: 1 });
  await dashboard.openPath(`/drives/${drive.id}?at=11`);
  await expect(page.getByText('2500 to 6900 rpm')).toBeVisible();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'RPM 4000' })).toBeVisible();
});

test("another user's drive is not available", async ({ page, dashboard, mechanic }) => {
  dashboard.allowFailedRequests(404);
  const drive = await uploadKnownDrive(mechanic);

  await dashboard.openPath(`/drives/${drive.id}`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Drive not available');
});

test('the CSV has a header and one row per sample', async ({ dashboard, owner }) => {
  const drive = await uploadKnownDrive(owner);
  await dashboard.openPath(`/drives/${drive.id}`);

  const { text } = await dashboard.downloadFile('Export CSV');

  const [header, ...rows] = text.trimEnd().split('\n');
  expect(header).toMatch(/^t_ms,oilTemp,oilPress,coolantTemp,boost,afr,rpm,.*,lat,lon$/);
  expect(rows).toHaveLength(3_000);
  expect(rows[110]).toMatch(/^11000,100,4,90,1,11\.8,4000,.*,52\.0712,/);
});

test('the MSL file has tab-separated names, units and times in seconds', async ({ dashboard, owner }) => {
  const drive = await uploadKnownDrive(owner);
  await dashboard.openPath(`/drives/${drive.id}`);

  const { fileName, text } = await dashboard.downloadFile('Export MSL');

  const firstCells = text.split('\n').map((line) => line.split('\t')[0]);
  expect(fileName).toBe('drive-2026-06-13-1420.msl');
  expect(firstCells.slice(0, 2)).toEqual(['Time', 's']);
  expect(Number(firstCells[112])).toBe(11);
});
