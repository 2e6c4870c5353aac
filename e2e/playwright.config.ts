import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from '../scripts/findChromium';

const TEST_PREVIEW_PORT = 8097;

/** Set PHONE_PREVIEW_URL to use a preview that is already running. */
const runningPreviewUrl = process.env.PHONE_PREVIEW_URL;
const phonePreviewUrl = runningPreviewUrl ?? `http://localhost:${TEST_PREVIEW_PORT}`;

const SCREENSHOT_VARIANTS = [
  { name: 'phone', width: 393, height: 800, colorScheme: 'dark', hasLongContent: false },
  { name: 'phone-light', width: 430, height: 880, colorScheme: 'light', hasLongContent: false },
  { name: 'small-phone', width: 360, height: 640, colorScheme: 'dark', hasLongContent: true },
  { name: 'landscape', width: 800, height: 372, colorScheme: 'light', hasLongContent: true },
  { name: 'tablet', width: 1180, height: 820, colorScheme: 'dark', hasLongContent: false },
  { name: 'tablet-portrait', width: 820, height: 1180, colorScheme: 'light', hasLongContent: false },
  { name: 'web-laptop', width: 1440, height: 924, colorScheme: 'dark', hasLongContent: false },
  { name: 'web-laptop-light', width: 1280, height: 800, colorScheme: 'light', hasLongContent: true },
  { name: 'web-phone', width: 360, height: 740, colorScheme: 'dark', hasLongContent: true },
  { name: 'web-phone-light', width: 393, height: 800, colorScheme: 'light', hasLongContent: false },
];

export default defineConfig({
  outputDir: path.join(__dirname, '../test-results'),
  testMatch: '*.spec.ts',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    phonePreviewUrl,
    actionTimeout: 30_000,
    timezoneId: 'UTC',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'flows', use: { viewport: { width: 393, height: 800 }, colorScheme: 'dark' } },
    ...SCREENSHOT_VARIANTS.map(({ name, width, height, ...options }) => ({
      name: `screenshots-${name}`,
      testDir: 'screenshots',
      ...(name.startsWith('web') ? { testMatch: 'web*.spec.ts' } : { testIgnore: 'web*.spec.ts' }),
      use: {
        ...options,
        viewport: { width, height },
        deviceScaleFactor: Math.max(width, height) < 1000 ? 2 : 1,
      },
    })),
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx expo start dev --port ${TEST_PREVIEW_PORT}`,
        cwd: path.join(__dirname, '../apps/mobile'),
        env: {
          CI: '1',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
          BROWSER: 'none',
        },
        url: phonePreviewUrl,
        timeout: 300_000,
      },
});
