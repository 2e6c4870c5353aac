import { randomUUID } from 'node:crypto';

import { generateDrive } from '@engine-telemetry/core/dev/generateDrive';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

import { findPasswordHash } from '../src/auth/userQueries';
import type { Database } from '../src/database/database';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/durations';
import { insertGrant } from '../src/grants/grantQueries';
import { putChunk } from '../src/sync/chunkUpload';
import { completeDrive } from '../src/sync/completeDrive';
import { upsertDrive } from '../src/sync/upsertDrive';
import { upsertVehicle } from '../src/sync/upsertVehicle';
import { buildDriveUpload, type DriveUpload } from './buildDriveUpload';
import { createAccount } from './createAccount';

export const OWNER_EMAIL = 'owner@example.com';
export const MECHANIC_EMAIL = 'mechanic@example.com';
export const SEED_PASSWORD = 'telemetry';

interface VehicleSeed extends Pick<Vehicle, 'name' | 'make' | 'model' | 'year'> {
  isShared: boolean;
  drives: (Parameters<typeof generateDrive>[0] & { name: string; ageMs: number })[];
}

const VEHICLE_SEEDS: VehicleSeed[] = [
  {
    name: 'Silvia S15',
    make: 'Nissan',
    model: 'Silvia Spec-R',
    year: 1999,
    isShared: true,
    drives: [
      {
        name: 'Track session 3',
        ageMs: 2 * HOUR_MS,
        seed: 1,
        durationMs: 1_446_000,
        overheating: { startMs: 745_000, durationMs: MINUTE_MS },
        oilPressureDropStartMs: 760_000,
        gaps: [{ startMs: 737_000, durationMs: 3_000 }],
      },
      { name: 'Track session 2', ageMs: 5 * HOUR_MS, seed: 4, durationMs: 1_182_000, knockStartMs: 400_000 },
      { name: 'Shakedown', ageMs: 12 * DAY_MS, seed: 2, durationMs: 615_000 },
    ],
  },
  {
    name: 'MX-5 Turbo',
    make: 'Mazda',
    model: 'MX-5',
    year: 1994,
    isShared: false,
    drives: [
      { name: 'Morning drive', ageMs: 5 * DAY_MS, seed: 3, durationMs: 1_950_000, mode: 'road' },
      {
        name: 'Idle check',
        ageMs: 6 * DAY_MS,
        seed: 5,
        durationMs: 375_000,
        mode: 'parked',
        hasRoute: false,
        isColdStart: true,
      },
    ],
  },
];

async function storeDrive(
  database: Database,
  ownerId: string,
  { drive, chunks, ...completion }: DriveUpload,
): Promise<void> {
  await upsertDrive(database, ownerId, drive);
  for (const [chunkIndex, chunk] of chunks.entries()) {
    await putChunk(database, ownerId, { driveId: drive.id, chunkIndex, chunk });
  }
  await completeDrive(database, ownerId, { ...completion, driveId: drive.id });
}

async function seedOwner(database: Database, nowEpochMs: number): Promise<void> {
  const { user } = await createAccount(database, { email: OWNER_EMAIL, password: SEED_PASSWORD }, nowEpochMs);
  for (const { isShared, drives, ...details } of VEHICLE_SEEDS) {
    const vehicleId = randomUUID();
    await upsertVehicle(database, user.id, {
      ...details,
      id: vehicleId,
      createdAt: nowEpochMs,
      updatedAt: nowEpochMs,
    });
    if (isShared) {
      await insertGrant(database, { vehicleId, email: MECHANIC_EMAIL, includeRoute: true }, nowEpochMs);
    }

    for (const { name, ageMs, ...options } of drives) {
      const { chunks, alertEvents, startedAt } = generateDrive({ ...options, startedAt: nowEpochMs - ageMs });
      await storeDrive(
        database,
        user.id,
        await buildDriveUpload({ chunks, alertEvents, startedAt, name, vehicleId }),
      );
    }
  }
}

/** Creates each of the two sample accounts unless it exists. */
export async function seedDatabase(database: Database, nowEpochMs: number): Promise<void> {
  if ((await findPasswordHash(database, OWNER_EMAIL)) === undefined) await seedOwner(database, nowEpochMs);
  if ((await findPasswordHash(database, MECHANIC_EMAIL)) === undefined) {
    await createAccount(database, { email: MECHANIC_EMAIL, password: SEED_PASSWORD }, nowEpochMs);
  }
}
