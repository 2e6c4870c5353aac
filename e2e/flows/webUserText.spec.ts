import { expect } from '@playwright/test';

import { uploadKnownDrive } from '../support/web/webDrives';
import { webTest as test } from '../support/web/webTest';

const NAMES = ['<img src=x onerror=alert(1)>', '</script></title><b>$& {a|b}', 'First line\nsecond line'];

for (const name of NAMES) {
  test(`${JSON.stringify(name)} stays text in the lists`, async ({ page, dashboard, owner }) => {
    const vehicle = await owner.uploadVehicle({ name });
    await uploadKnownDrive(owner, { name, vehicleId: vehicle.id });
    await dashboard.signIn(owner);

    await dashboard.openPath('/vehicles');
    await page.getByText(name).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    await page.getByRole('link', { name: 'View drives' }).click();

    await expect(page.getByRole('listitem')).toContainText(`${name}14:20 · ${name}`);
  });

  test(`${JSON.stringify(name)} stays text behind a link, and out of file names`, async ({
    page,
    dashboard,
    owner,
  }) => {
    const { url } = await owner.createShareLink((await uploadKnownDrive(owner, { name })).id);

    await page.goto(url);
    const { fileName } = await dashboard.downloadFile('Export CSV');
    await page.getByRole('button', { name: 'Compare pulls' }).click();

    expect(fileName).toBe('drive-2026-06-13-1420.csv');
    await expect(page).toHaveTitle(`${name} · Engine Telemetry`);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    await expect(page.getByRole('rowheader')).toContainText([name, name]);
  });
}
