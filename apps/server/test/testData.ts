import { randomUUID } from 'node:crypto';

import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import {
  getChunkCount,
  getChunkSampleCount,
  SAMPLES_PER_CHUNK,
} from '@engine-telemetry/core/drives/sampleTiming';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

import { buildDriveUpload, type DriveUpload, type DriveUploadOptions } from '../dev/buildDriveUpload';

export const TEST_PASSWORD = 'correct horse battery';

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: randomUUID(),
    name: 'Silvia S15',
    make: 'Nissan',
    model: 'Silvia',
    year: 1999,
    createdAt: 1_000,
    updatedAt: 1_000,
    ...overrides,
  };
}

export function buildAlertEvent(overrides: Partial<AlertEvent> = {}): AlertEvent {
  return {
    id: randomUUID(),
    channel: 'oilTemp',
    value: 121.5,
    threshold: 120,
    at: 1_000,
    elapsedMs: 500,
    ...overrides,
  };
}

/** Returns a ramp of RPM and oil temperature, with a GPS fix each second near 52.07 N, 1.01 W. */
export function buildChunks(sampleCount: number): SampleChunk[] {
  return Array.from({ length: getChunkCount(sampleCount) }, (_chunk, chunkIndex) => {
    const sampleIndexes = Array.from(
      { length: getChunkSampleCount(chunkIndex, sampleCount) },
      (_sample, index) => chunkIndex * SAMPLES_PER_CHUNK + index,
    );
    const buildFixColumn = (getValue: (index: number) => number) =>
      sampleIndexes.map((index) => (index % 10 === 0 ? getValue(index) : null));
    return {
      sampleCount: sampleIndexes.length,
      columns: {
        rpm: sampleIndexes.map((index) => 1_000 + (index % 6_000)),
        oilTemp: sampleIndexes.map((index) => 90 + (index % 200) / 10),
        lat: buildFixColumn((index) => 52.07 + index / 1e6),
        lon: buildFixColumn((index) => -1.01 - index / 1e6),
        gpsAccuracy: buildFixColumn(() => 4),
      },
    };
  });
}

/** Returns a drive of 1,300 samples in three chunks, unless `options` has its own `chunks`. */
export function buildTestDrive(options: Partial<DriveUploadOptions> = {}): Promise<DriveUpload> {
  return buildDriveUpload({ chunks: buildChunks(1_300), ...options });
}
