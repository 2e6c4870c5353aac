import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';
import { expect, type Locator } from '@playwright/test';

import { TEST_PASSWORD } from '../../../apps/server/test/testData';
import { uploadKnownDrive } from './webDrives';
import { uploadSampleData } from './webSampleData';
import { webTest, type Dashboard } from './webTest';

interface VisitedState {
  name: string;
  dashboard: Dashboard;
  captureScreen: (name: string) => Promise<void>;
}

/** Declares tests that visit every page and state of the web dashboard and call `inspectState` in each. */
export function declareWebStateTests(inspectState: (state: VisitedState) => Promise<void>) {
  const test = webTest.extend<{ visitState: (name: string, readyLocator: Locator) => Promise<void> }>({
    visitState: async ({ dashboard, captureScreen }, provideFixture) => {
      await provideFixture(async (name, readyLocator) => {
        await expect(readyLocator.first()).toBeVisible();
        await readyLocator.first().scrollIntoViewIfNeeded();
        await inspectState({ name, dashboard, captureScreen });
      });
    },
  });

  test('account pages', async ({ page, dashboard, visitState }) => {
    await dashboard.openPath('/sign-in');
    await visitState('sign-in', page.getByLabel('E-mail'));
    await dashboard.submitForm({ 'E-mail': 'owner' }, 'Sign in');
    await visitState('sign-in-errors', page.getByRole('alert'));
    await dashboard.openPath('/reset-password');
    await visitState('reset-password', page.getByLabel('E-mail'));
    await dashboard.openPath('/sign-up');
    await visitState('sign-up', page.getByLabel('E-mail'));
    await dashboard.submitForm({ 'E-mail': 'tuner@example.com', Password: TEST_PASSWORD }, 'Send code');
    await visitState('sign-up-code', page.getByLabel('Code'));
  });

  test('lists', async ({ page, dashboard, owner, mechanic, hasLongContent, visitState }) => {
    const { vehicle, otherVehicle } = await uploadSampleData(owner, hasLongContent);
    await owner.grantAccess(vehicle.id, mechanic, true);
    await owner.inviteGrantee(
      vehicle.id,
      hasLongContent ? 'rolling.road.bookings.office@example.com' : 'garage@example.com',
    );
    const { id: grantId } = await owner.inviteGrantee(vehicle.id, 'friend@example.com');
    await owner.sendRequest(sharingEndpoints.revokeGrant, { params: { grantId } });

    await dashboard.signIn(owner);
    await dashboard.openPath('/');
    await visitState('drives', page.getByRole('listitem'));
    await page.getByRole('button', { name: 'Units and appearance' }).click();
    await visitState('menu-units', page.getByText('Metric'));
    await page.getByRole('button', { name: 'Account' }).click();
    await visitState('menu-account', page.getByText('Sign out'));
    await dashboard.openPath('/vehicles');
    await visitState('vehicles', page.getByRole('listitem'));
    await dashboard.openPath(`/vehicles/${vehicle.id}`);
    await visitState('vehicle-access', page.getByRole('list'));
    await dashboard.openPath(`/vehicles/${otherVehicle.id}`);
    await dashboard.submitForm({ 'E-mail': 'tuner' }, 'Send invitation');
    await visitState('vehicle-access-error', page.getByRole('alert'));

    await dashboard.signIn(mechanic);
    await dashboard.openPath('/shared');
    await visitState('shared', page.getByRole('listitem'));
    await dashboard.openPath(`/shared/${vehicle.id}`);
    await visitState('shared-vehicle', page.getByRole('listitem'));
  });

  test('drive view', async ({ page, dashboard, owner, hasLongContent, visitState }) => {
    const { drive } = await uploadSampleData(owner, hasLongContent);
    await owner.createShareLink(drive.id, { expiresInDays: 30, includeRoute: true });
    await dashboard.signIn(owner);
    await dashboard.openPath(`/drives/${drive.id}?from=720&to=840&at=794.2`);
    await dashboard.waitForDrive();
    await visitState('drive', page.getByTitle('Position at the cursor'));
    await page.getByText('More channels').click();
    await page.getByRole('button', { name: /^Ignition/ }).click();
    await visitState('drive-more-channels', dashboard.chartCursor);
    await page.getByText('More channels').click();
    await dashboard.dragChart(0.3, 0.45);
    await visitState('drive-selection', page.getByRole('table'));
    await page.getByRole('button', { name: 'Clear selection' }).click();
    await page.getByRole('button', { name: /Oil pressure dip/ }).click();
    await visitState('drive-highlight', page.getByRole('button', { name: /Show all/ }));

    await page.getByRole('button', { name: 'Compare pulls' }).click();
    await page.getByLabel('Show pulls from').selectOption({ index: 1 });
    await page
      .getByRole('button', { name: /Pull at/ })
      .nth(1)
      .click();
    await visitState('compare-pulls', page.getByRole('row').nth(3).getByRole('cell', { name: /\d\./ }));
    await page.keyboard.press('Escape');

    await page.getByRole('button', { name: 'Share link' }).click();
    await visitState('share-dialog', page.getByText('with route'));
    await page.getByRole('button', { name: 'Revoke' }).click();
    await page.getByRole('button', { name: 'Create link' }).click();
    await visitState('share-dialog-created', page.getByText('no route'));
  });

  test('share links', async ({ page, dashboard, owner, hasLongContent, visitState }) => {
    const { drive, idleDrive } = await uploadSampleData(owner, hasLongContent);
    const emptyDrive = await uploadKnownDrive(owner, { chunks: [{ sampleCount: 300, columns: {} }] });
    const openLink = async (driveId: string, includeRoute: boolean) =>
      page.goto((await owner.createShareLink(driveId, { includeRoute })).url);

    await openLink(drive.id, false);
    await dashboard.waitForDrive();
    await visitState('link', page.getByText('Route not shared'));
    await openLink(idleDrive.id, true);
    await dashboard.waitForDrive();
    await visitState('link-no-problems', page.getByText('No problems found'));
    await openLink(emptyDrive.id, true);
    await visitState('link-no-data', page.getByText('No route recorded'));

    dashboard.allowFailedRequests('ERR_FAILED');
    await page.route(/\/chunks/, () => undefined);
    await openLink(drive.id, true);
    await visitState('link-samples-loading', page.getByRole('progressbar'));
    await page.route(/\/chunks/, (route) => route.abort());
    await page.reload();
    await page.getByRole('region', { name: 'Route' }).locator('canvas').waitFor();
    await page.getByRole('button', { name: 'Export CSV' }).click();
    await visitState('link-samples-error', page.getByText('The export failed'));

    dashboard.allowFailedRequests(404);
    await dashboard.openPath('/s/unknown');
    await visitState('link-unavailable', page.getByRole('heading'));
  });

  test('empty, loading and error states', async ({ page, dashboard, owner, visitState }) => {
    const unknownId = owner.user.id;
    dashboard.allowFailedRequests(404);
    dashboard.allowFailedRequests('ERR_FAILED');
    await dashboard.signIn(owner);

    for (const [name, path, text] of [
      ['drives-empty', '/', 'No drives yet'],
      ['vehicles-empty', '/vehicles', 'No vehicles yet'],
      ['shared-empty', '/shared', 'Nothing shared with you yet'],
      ['drive-unavailable', `/drives/${unknownId}`, 'Drive not available'],
      ['vehicle-unavailable', `/shared/${unknownId}`, 'Vehicle not available'],
      ['drives-vehicle-unavailable', `/?vehicle=${unknownId}`, 'Vehicle not available'],
      ['page-not-found', '/unknown', 'Page not found'],
    ] as const) {
      await dashboard.openPath(path);
      await visitState(name, page.getByText(text));
    }

    for (const [name, path] of [
      ['drives', '/'],
      ['drive', `/drives/${unknownId}`],
      ['vehicles', '/vehicles'],
    ] as const) {
      await page.route('**/api/**', () => undefined);
      await Promise.all([page.waitForRequest('**/api/**'), dashboard.openPath(path)]);
      await visitState(`${name}-loading`, page.getByRole('heading'));
      await page.route('**/api/**', (route) => route.abort());
      await page.reload();
      await visitState(`${name}-error`, page.getByRole('button', { name: 'Try again' }));
    }
  });
}
