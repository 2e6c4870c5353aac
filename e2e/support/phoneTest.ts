import { IMPERIAL_UNITS, METRIC_UNITS } from '@engine-telemetry/core/telemetry/units';
import { expect, type Locator } from '@playwright/test';

import { baseTest } from './baseTest';

/** Controls the phone app's browser preview in `page`. Each browser context is one phone with its own SQLite file. */
export function createPhone(page, phonePreviewUrl, defaultPreferences = {}) {
  /** Runs `callback(devHandle, argument)` inside the app. */
  async function runInApp(callback, argument) {
    const devHandle = await page.waitForFunction(() => globalThis.devHandle, null, { timeout: 45_000 });
    return devHandle.evaluate(callback, argument);
  }

  function openRoute(url) {
    return runInApp(({ router }, href) => router.navigate(href), url);
  }

  /** Starts the app, past the first-launch steps unless `preferences` says otherwise. */
  async function launchApp({ preferences = {}, serverUrl, hasControlsButton = false } = {}) {
    // Fast Refresh must not reload the page when a source file changes during a run.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.addInitScript((devOptions) => Object.assign(globalThis, { devOptions }), {
      serverUrl,
      hasControlsButton,
    });
    await page.goto(phonePreviewUrl, { timeout: 170_000 });
    await runInApp(({ runtime }, changes) => runtime.preferences.updatePreferences(changes), {
      safetyAcknowledged: true,
      hasCompletedSetup: true,
      ...defaultPreferences,
      ...preferences,
    });
  }

  /** Presses the last button named `name`, which is the one in a sheet when a sheet is open. */
  function pressButton(name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).last().click();
  }

  /** Screens lower in the stack stay in the page, so only visible fields count. */
  function fillField(label: string, text: string) {
    return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  /** Only a development bundle has this overlay. */
  function hideErrorOverlay() {
    return page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  }

  return { page, launchApp, hideErrorOverlay, openRoute, runInApp, pressButton, fillField };
}

export const phoneTest = baseTest.extend({
  phonePreviewUrl: ['', { option: true }],

  phone: async ({ page, phonePreviewUrl, colorScheme, hasLongContent }, provideFixture) => {
    await provideFixture(
      createPhone(page, phonePreviewUrl, {
        appearance: colorScheme,
        units: hasLongContent ? IMPERIAL_UNITS : METRIC_UNITS,
      }),
    );
  },

  /** Captures the screen once `target`, a text or a locator, is in view. */
  captureState: async ({ page, captureScreen }, provideFixture) => {
    await provideFixture(async (name: string, target: string | Locator) => {
      const matches = typeof target === 'string' ? page.getByText(target) : target;
      const locator = matches.filter({ visible: true }).first();
      await expect(locator).toBeVisible();
      await locator.scrollIntoViewIfNeeded();
      await captureScreen(name);
    });
  },
});
