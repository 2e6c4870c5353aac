import { expect } from '@playwright/test';

import { phoneTest as test } from '../support/phone/phoneTest';

test('safety notice', async ({ page, phone, captureScreen }) => {
  await phone.launchApp({ preferences: { safetyAcknowledged: false } });

  await expect(page.getByText('Before you drive')).toBeVisible();
  await captureScreen('safety-notice');
});
