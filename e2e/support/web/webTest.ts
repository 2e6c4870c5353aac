import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import { IMPERIAL_UNITS, METRIC_UNITS } from '@engine-telemetry/core/telemetry/units';
import { expect, type Page } from '@playwright/test';

import type { TestAccount } from '../../../apps/server/test/testAccount';
import { TEST_PASSWORD } from '../../../apps/server/test/testData';
import { MAP_TILE_ORIGIN, serverTest } from '../serverTest';

export const LAPTOP_VIEWPORT = { width: 1440, height: 900 };

const BLANK_TILE = { contentType: 'image/svg+xml', body: '<svg xmlns="http://www.w3.org/2000/svg"/>' };

/** Controls the web dashboard in `page`. */
export async function createDashboard(page: Page, serverUrl: string) {
  const consoleErrors: string[] = [];
  const expectedFailures: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  await page.route(`${MAP_TILE_ORIGIN}/**`, (route) => route.fulfill(BLANK_TILE));

  const chartCursor = page.getByRole('slider', { name: 'Chart cursor' });

  /** Moves the mouse to `fraction` of the width of the lanes. */
  async function hoverChart(fraction: number) {
    await chartCursor.scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await chartCursor.boundingBox())!;
    await page.mouse.move(x + width * fraction, y + height / 2, { steps: 2 });
  }

  return {
    page,
    chartCursor,
    hoverChart,

    openPath: (path: string) => page.goto(serverUrl + path),

    /** Sets the session cookie without the form. */
    async signIn({ user }: TestAccount) {
      const data = { email: user.email, password: TEST_PASSWORD };
      await page.request.post(`${serverUrl}/api/web/sign-in`, { data, failOnStatusCode: true });
    },

    async submitForm(valuesByLabel: Record<string, string>, buttonName: string) {
      for (const [label, value] of Object.entries(valuesByLabel)) {
        await page.getByLabel(label, { exact: true }).fill(value);
      }
      await page.getByRole('button', { name: buttonName, exact: true }).click();
    },

    /** Waits for the raw samples and for the parts of the drive view that load after the first chart. */
    async waitForDrive() {
      await expect(chartCursor).toBeVisible();
      await expect(page.getByRole('progressbar')).toBeHidden();
      await expect(
        page.getByRole('img', { name: 'Overview of the whole drive' }).locator('canvas'),
      ).toHaveCount(2);
    },

    async dragChart(startFraction: number, endFraction: number) {
      await hoverChart(startFraction);
      await page.mouse.down();
      await hoverChart(endFraction);
      await page.mouse.up();
    },

    async downloadFile(buttonName: string) {
      const downloadEvent = page.waitForEvent('download');
      await page.getByRole('button', { name: buttonName }).click();
      const download = await downloadEvent;
      return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
    },

    async findAxeViolations() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations.map(({ id, nodes }) => ({
        id,
        nodes: nodes.map(({ html, failureSummary }) => ({ html, failureSummary })),
      }));
    },

    /** Chromium logs every failed request as an error. `reason` is its status code or its network error. */
    allowFailedRequests(reason: number | string) {
      expectedFailures.push(String(reason));
    },

    getConsoleErrors: () =>
      consoleErrors.filter(
        (text) =>
          !(
            text.startsWith('Failed to load resource') &&
            expectedFailures.some((reason) => text.includes(reason))
          ),
      ),
  };
}

export type Dashboard = Awaited<ReturnType<typeof createDashboard>>;

export const webTest = serverTest.extend<{ dashboard: Dashboard }>({
  /** A test that uses this fixture fails on any console error. */
  dashboard: async ({ page, server, colorScheme, hasLongContent }, provideFixture) => {
    const state = { appearance: colorScheme, units: hasLongContent ? IMPERIAL_UNITS : METRIC_UNITS };
    await page.addInitScript(
      (json) => {
        localStorage.preferences ??= json;
      },
      JSON.stringify({ state, version: 0 }),
    );
    const dashboard = await createDashboard(page, server.url);
    await provideFixture(dashboard);
    expect(dashboard.getConsoleErrors()).toEqual([]);
  },
});
