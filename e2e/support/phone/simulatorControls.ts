import type { Page } from '@playwright/test';

/** The app must have been launched with `hasControlsButton`. */
export async function openSimulatorTab(page: Page, tabName: string) {
  await page.getByRole('button', { name: 'Simulator controls' }).click();
  await page.getByRole('radio', { name: tabName, exact: true }).click();
}

export async function pressCarControl(page: Page, role: 'radio' | 'switch', name: string) {
  await openSimulatorTab(page, 'Car');
  await page.getByRole(role, { name }).click();
  await page.keyboard.press('Escape');
}

export async function loadLog(page: Page, text: string) {
  await openSimulatorTab(page, 'Drives');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Load a log as a drive' }).click();
  await (await fileChooser).setFiles({ name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
