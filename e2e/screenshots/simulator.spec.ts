import { expect } from '@playwright/test';

import { phoneTest as test } from '../support/phone/phoneTest';
import { rememberInterface } from '../support/phone/rememberInterface';
import { loadLog, openSimulatorTab } from '../support/phone/simulatorControls';

test('simulator controls', async ({ page, phone, captureScreen }) => {
  await phone.launchApp({ hasControlsButton: true });
  await rememberInterface(phone);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await captureScreen('simulator-handle');

  for (const tabName of ['Car', 'Phone', 'Output', 'Drives']) {
    await openSimulatorTab(page, tabName);
    await captureScreen(`simulator-${tabName.toLowerCase()}`);
    await page.keyboard.press('Escape');
  }

  await loadLog(page, 't_ms,rpm\n0,900\n100,high\n');
  await expect(page.getByRole('alert')).toContainText('line 3');
  await captureScreen('simulator-unreadable-log');
});
