import { type RunningApp, type StoredDriveOptions, storeGeneratedDrive } from './storeGeneratedDrive';

const MS_PER_HOUR = 3_600_000;

const SAMPLE_DRIVES: (StoredDriveOptions & { ageHours: number })[] = [
  {
    name: 'Track session 3',
    ageHours: 0.5,
    seed: 1,
    durationMs: 1_446_000,
    overheating: { startMs: 745_000, durationMs: 60_000 },
    oilPressureDropStartMs: 760_000,
    gaps: [{ startMs: 737_000, durationMs: 3_000 }],
  },
  { name: 'Track session 2', ageHours: 2.4, seed: 4, durationMs: 1_131_000, knockStartMs: 412_000 },
  { ageHours: 25, seed: 2, durationMs: 872_000, mode: 'road', isColdStart: true, hasRoute: false },
  { name: 'New boost map', ageHours: 122, seed: 3, durationMs: 375_000, state: 'interrupted' },
];

/** Stores drives that between them show every kind of highlight. */
export async function storeSampleDrives(app: RunningApp): Promise<void> {
  const vehicleId = app.runtime.connection.store.getState().rememberedInterface?.vehicleId ?? null;
  for (const { ageHours, ...options } of SAMPLE_DRIVES) {
    const startedAt = app.services.clock.getEpochMs() - ageHours * MS_PER_HOUR;
    await storeGeneratedDrive(app, { ...options, startedAt, vehicleId });
  }
}
