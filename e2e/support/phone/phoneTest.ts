import { IMPERIAL_UNITS, METRIC_UNITS } from '@engine-telemetry/core/telemetry/units';
import { expect, type Locator, type Page } from '@playwright/test';

import type { DevHandle } from '../../../apps/mobile/dev/useDevHandle';
import type { PreferenceValues } from '../../../apps/mobile/src/features/preferences/preferenceSchema';
import { baseTest } from '../baseTest';

export interface LaunchOptions {
  preferences?: Partial<PreferenceValues>;
  /** Without it, accounts and sync use the in-memory fakes. */
  serverUrl?: string;
  hasControlsButton?: boolean;
}

/** Controls the phone app's browser preview in `page`. Each browser context is one phone with its own SQLite file. */
export function createPhone(page: Page, phonePreviewUrl: string, defaultPreferences = {}) {
  /** Runs `callback(devHandle, argument)` inside the app. */
  async function runInApp<Result, Argument = undefined>(
    callback: (devHandle: DevHandle, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const devHandle = await page.waitForFunction('globalThis.devHandle', null, { timeout: 45_000 });
    return devHandle.evaluate(callback as () => Result, argument);
  }

  function openRoute(url: string) {
    return runInApp(({ router }, href) => router.navigate(href), url);
  }

  /** Starts the app, past the first-launch steps unless `preferences` says otherwise. */
  async function launchApp({ preferences = {}, serverUrl, hasControlsButton = false }: LaunchOptions = {}) {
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

export type Phone = ReturnType<typeof createPhone>;

interface PhoneFixtures {
  phonePreviewUrl: string;
  phone: Phone;
  captureState: (name: string, target: string | Locator) => Promise<void>;
}

export const phoneTest = baseTest.extend<PhoneFixtures>({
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
    await provideFixture(async (name, target) => {
      const matches = typeof target === 'string' ? page.getByText(target) : target;
      const locator = matches.filter({ visible: true }).first();
      await expect(locator).toBeVisible();
      await locator.scrollIntoViewIfNeeded();
      await captureScreen(name);
    });
  },
});
