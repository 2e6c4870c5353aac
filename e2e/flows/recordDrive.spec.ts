import { expect } from '@playwright/test';

import { completeFirstLaunch } from '../support/phone/phoneForms';
import { phoneTest as test } from '../support/phone/phoneTest';
import { rememberInterface } from '../support/phone/rememberInterface';
import { loadLog, openSimulatorTab } from '../support/phone/simulatorControls';

async function recordForThreeSeconds(page) {
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[3-9]|[1-5]\d)/);
}

async function restartIntoHistory(page) {
  await page.goto(new URL('/', page.url()).href);
  await page.getByRole('tab', { name: 'History' }).click();
}

test('the first drive of a fresh install survives a restart', async ({ page, phone }) => {
  await completeFirstLaunch(phone);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Oil temp.*9\d/ })).toBeVisible();

  await recordForThreeSeconds(page);
  await page.getByRole('button', { name: 'Stop' }).click();
  await expect(page.getByText('No route recorded')).toBeVisible();
  await restartIntoHistory(page);

  await expect(page.getByText(/^\d\d:\d\d · Silvia S15/)).toBeVisible();
});

test('a recording that a restart cuts short is kept as interrupted', async ({ page, phone }) => {
  await phone.launchApp();
  await rememberInterface(phone);
  await recordForThreeSeconds(page);

  await restartIntoHistory(page);

  await expect(page.getByText('Interrupted')).toBeVisible();
});

test('the simulator controls add sample drives to History', async ({ page, phone }) => {
  await phone.launchApp({ hasControlsButton: true });

  await openSimulatorTab(page, 'Drives');
  await page.getByRole('button', { name: 'Add sample drives' }).click();

  await expect(page.getByText('Track session 3')).toBeVisible({ timeout: 60_000 });
});

test('the simulator controls open a log as a drive', async ({ page, phone }) => {
  await phone.launchApp({ hasControlsButton: true });

  await loadLog(page, 't_ms;rpm\n0;4321\n500;4321\n1000;4321\n');

  await expect(page.getByText('4321').first()).toBeVisible();
});
