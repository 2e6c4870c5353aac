import { expect } from '@playwright/test';

import type { StoredDriveOptions } from '../../../apps/mobile/dev/simulator/storeGeneratedDrive';
import type { Phone } from './phoneTest';

/** 24 minutes on a circuit with an oil alert, an oil pressure dip and a gap. */
export const EVENTFUL_DRIVE = {
  name: 'Track session 3',
  durationMs: 1_446_000,
  overheating: { startMs: 745_000, durationMs: 60_000 },
  oilPressureDropStartMs: 760_000,
  gaps: [{ startMs: 737_000, durationMs: 3_000 }],
};

/** Stores a generated drive on the launched `phone` and resolves with its id. */
export function storePhoneDrive(phone: Phone, driveOptions: StoredDriveOptions) {
  return phone.runInApp(({ storeGeneratedDrive }, options) => storeGeneratedDrive(options), driveOptions);
}

/** Opens Drive detail and waits until its samples are loaded. */
export async function openPhoneDrive(phone: Phone, driveId: string) {
  await phone.runInApp(({ router }, url) => router.push(url), `/drives/${driveId}`);
  await expect(phone.page.getByRole('heading', { name: 'Highlights' })).toBeVisible();
  await expect(phone.page.getByRole('progressbar')).toBeHidden();
}
