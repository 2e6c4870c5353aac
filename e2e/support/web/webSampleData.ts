import { generateDrive } from '@engine-telemetry/core/dev/generateDrive';

import { buildDriveUpload, type DriveUploadOptions } from '../../../apps/server/dev/buildDriveUpload';
import type { TestAccount } from '../../../apps/server/test/testAccount';
import { LONG_DRIVE_NAME, LONG_VEHICLE_NAME } from '../longContent';

const HOUR_MS = 3_600_000;

/** Uploads two vehicles with simulated drives. `drive` is the latest, and has every kind of highlight. */
export async function uploadSampleData(owner: TestAccount, hasLongContent: boolean) {
  async function uploadDrive(
    ageHours: number,
    simulation: Parameters<typeof generateDrive>[0],
    options: Partial<DriveUploadOptions>,
  ) {
    const { startedAt, chunks, alertEvents } = generateDrive({
      ...simulation,
      startedAt: Date.now() - ageHours * HOUR_MS,
    });
    const { drive } = await owner.uploadDrive(
      await buildDriveUpload({ startedAt, chunks, alertEvents, ...options }),
    );
    return drive;
  }

  const vehicle = await owner.uploadVehicle({
    name: hasLongContent ? LONG_VEHICLE_NAME : 'Silvia S15',
  });
  const otherVehicle = await owner.uploadVehicle({
    name: 'MX-5 Turbo',
    make: 'Mazda',
    model: 'MX-5',
    year: 2004,
  });
  const drive = await uploadDrive(
    0.5,
    {
      seed: 1,
      durationMs: 1_446_000,
      overheating: { startMs: 745_000, durationMs: 60_000 },
      oilPressureDropStartMs: 760_000,
      knockStartMs: 410_000,
      gaps: [{ startMs: 737_000, durationMs: 3_000 }],
    },
    {
      name: hasLongContent ? LONG_DRIVE_NAME : 'Track session 3',
      vehicleId: vehicle.id,
    },
  );
  await uploadDrive(
    2.75,
    { seed: 2, durationMs: 582_000 },
    { name: 'Track session 2', vehicleId: vehicle.id },
  );
  await uploadDrive(
    115.25,
    { seed: 3, durationMs: 750_000, mode: 'road' },
    { name: 'Morning drive', vehicleId: otherVehicle.id, state: 'interrupted' },
  );
  const idleDrive = await uploadDrive(
    116,
    { seed: 4, durationMs: 375_000, mode: 'parked', hasRoute: false },
    { name: 'Idle check', vehicleId: otherVehicle.id },
  );

  return { vehicle, otherVehicle, drive, idleDrive };
}
