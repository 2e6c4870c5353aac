import { expect } from '@playwright/test';

import { phoneTest as test } from '../support/phone/phoneTest';

test('crashed screen', async ({ page, phone, captureScreen }) => {
  await phone.launchApp();
  await phone.hideErrorOverlay();
  await phone.runInApp(({ services }) => {
    services.metricsReporter = undefined;
  });

  await phone.openRoute('/settings');
  await expect(page.getByText('Your drives are safe')).toBeVisible();
  await captureScreen('crash');

  await phone.runInApp(({ runtime }) => runtime.recorder.startRecording());
  await expect(page.getByText('still being recorded')).toBeVisible();
  await captureScreen('crash-recording');
});
