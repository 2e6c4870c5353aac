import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';
import { expect } from '@playwright/test';

import { MAP_TILE_ORIGIN } from '../support/serverTest';
import { uploadKnownDrive } from '../support/web/webDrives';
import { webTest as test } from '../support/web/webTest';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1_000;
const COORDINATE_PATTERN = /52\.07|-1\.03/;

test('a link copied in the dashboard opens without an account, read-only', async ({
  page,
  context,
  dashboard,
  owner,
}) => {
  const drive = await uploadKnownDrive(owner);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await dashboard.signIn(owner);
  await dashboard.openPath(`/drives/${drive.id}`);

  await page.getByRole('button', { name: 'Share link' }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  await page.waitForLoadState('networkidle');
  await context.clearCookies();
  await page.goto(url);

  await expect(page.getByText('Route not shared')).toBeVisible();
  await expect(dashboard.chartCursor).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Share link' })).toHaveCount(0);
});

test('a link gets the chosen expiry and route setting', async ({ page, dashboard, owner }) => {
  const drive = await uploadKnownDrive(owner);
  await dashboard.signIn(owner);
  await dashboard.openPath(`/drives/${drive.id}`);

  await page.getByRole('button', { name: 'Share link' }).click();
  await page.getByRole('radio', { name: 'Never' }).check();
  await page.getByRole('switch', { name: 'Include route' }).check();
  await page.getByRole('button', { name: 'Create link' }).click();

  await expect(page.getByText('Never expires · with route')).toBeVisible();
});

test('a double click creates one link', async ({ page, dashboard, owner }) => {
  const { id: driveId } = await uploadKnownDrive(owner);
  await dashboard.signIn(owner);
  await dashboard.openPath(`/drives/${driveId}`);
  await page.getByRole('button', { name: 'Share link' }).click();

  await page.getByRole('button', { name: 'Create link' }).dblclick();
  await page.getByLabel('Your new link').waitFor();

  const { shareLinks } = await owner.sendRequest(sharingEndpoints.listShareLinks, { params: { driveId } });
  expect(shareLinks).toHaveLength(1);
});

test('a link revoked in the dashboard is no longer available', async ({ page, dashboard, owner }) => {
  dashboard.allowFailedRequests(404);
  const drive = await uploadKnownDrive(owner);
  const { url } = await owner.createShareLink(drive.id);
  await dashboard.signIn(owner);
  await dashboard.openPath(`/drives/${drive.id}`);

  await page.getByRole('button', { name: 'Share link' }).click();
  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByRole('button', { name: 'Revoke now' }).click();
  await expect(page.getByText('This drive has no active links.')).toBeVisible();
  const response = await page.goto(url);

  expect(response.status()).toBe(404);
  await expect(page.getByRole('heading')).toHaveText('Link no longer available');
});

test('an expired link is no longer available', async ({ page, dashboard, server, owner }) => {
  dashboard.allowFailedRequests(404);
  const { url } = await owner.createShareLink((await uploadKnownDrive(owner)).id, { expiresInDays: 7 });
  server.advanceClock(EIGHT_DAYS_MS);

  await page.goto(url);

  await expect(page.getByRole('heading')).toHaveText('Link no longer available');
});

test('an open link stops working at its next request after revocation', async ({
  page,
  dashboard,
  owner,
}) => {
  dashboard.allowFailedRequests(404);
  const { id: shareLinkId, url } = await owner.createShareLink((await uploadKnownDrive(owner)).id);
  await page.goto(url);
  await dashboard.waitForDrive();
  await owner.sendRequest(sharingEndpoints.revokeShareLink, { params: { shareLinkId } });

  await page.getByRole('button', { name: 'Export CSV' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Link no longer available');
});

for (const includeRoute of [false, true]) {
  test(`with includeRoute ${includeRoute}, the page and its downloads hold ${includeRoute ? 'the' : 'no'} coordinates`, async ({
    page,
    dashboard,
    owner,
  }) => {
    const { url } = await owner.createShareLink((await uploadKnownDrive(owner)).id, { includeRoute });

    const html = await (await page.goto(url)).text();
    const csv = await dashboard.downloadFile('Export CSV');
    const msl = await dashboard.downloadFile('Export MSL');

    const matches = [html, csv.text, msl.text].map((text) => COORDINATE_PATTERN.test(text));
    expect(matches).toEqual([includeRoute, includeRoute, includeRoute]);
  });
}

test('a tile request names the origin and not the token', async ({ page, dashboard, server, owner }) => {
  const { token } = await owner.createShareLink((await uploadKnownDrive(owner)).id, { includeRoute: true });
  const tileRequest = page.waitForRequest(`${MAP_TILE_ORIGIN}/**`);

  await dashboard.openPath(`/s/${token}`);

  expect((await tileRequest).headers().referer).toBe(`${server.url}/`);
});

test('a link viewer compares pulls within the shared drive only', async ({ page, dashboard, owner }) => {
  const { id: vehicleId } = await owner.uploadVehicle();
  await uploadKnownDrive(owner, { name: 'Private drive', vehicleId });
  const { token } = await owner.createShareLink((await uploadKnownDrive(owner, { vehicleId })).id);
  await dashboard.openPath(`/s/${token}`);

  await page.getByRole('button', { name: 'Compare pulls' }).click();

  await expect(page.getByRole('slider', { name: 'RPM cursor' })).toBeVisible();
  await expect(page.getByLabel('Show pulls from')).toHaveCount(0);
});
