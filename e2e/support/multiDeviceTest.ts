import { mergeTests } from '@playwright/test';

import { createPhone, phoneTest, type Phone } from './phone/phoneTest';
import { serverTest } from './serverTest';
import { createDashboard, LAPTOP_VIEWPORT, type Dashboard } from './web/webTest';

export const multiDeviceTest = mergeTests(phoneTest, serverTest).extend<{
  laptop: Dashboard;
  secondPhone: Phone;
}>({
  /** The web dashboard in a browser that shares no cookie with the phone. */
  laptop: async ({ browser, server }, provideFixture) => {
    const page = await browser.newPage({ viewport: LAPTOP_VIEWPORT });
    await provideFixture(await createDashboard(page, server.url));
    await page.close();
  },

  secondPhone: async ({ browser, phonePreviewUrl }, provideFixture) => {
    const page = await browser.newPage();
    await provideFixture(createPhone(page, phonePreviewUrl));
    await page.close();
  },
});
