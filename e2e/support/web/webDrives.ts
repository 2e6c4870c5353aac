import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import { SAMPLES_PER_CHUNK } from '@engine-telemetry/core/drives/sampleTiming';

import { buildDriveUpload, type DriveUploadOptions } from '../../../apps/server/dev/buildDriveUpload';
import type { TestAccount } from '../../../apps/server/test/testAccount';

const MINUTE_COUNT = 5;

function getSample(minuteIndex: number, index: number) {
  const isPull = index >= 100 && index < 140;
  const hasFix = index % 10 === 0;
  return {
    rpm: isPull ? 3_000 + 100 * (index - 100) : 2_500,
    tps: isPull ? 100 : 20,
    boost: isPull ? 1 + minuteIndex / 10 : -0.5,
    afr: isPull ? 11.8 : 14.7,
    ignitionAngle: isPull ? 12 : 30,
    oilTemp: 100,
    oilPress: 4,
    coolantTemp: 90,
    speed: 60,
    lat: hasFix ? 52.0712 : null,
    lon: hasFix ? -1.0345 + (minuteIndex * SAMPLES_PER_CHUNK + index) / 40_000 : null,
    gpsAccuracy: hasFix ? 4 : null,
  };
}

function buildChunk(minuteIndex: number): SampleChunk {
  const samples = Array.from({ length: SAMPLES_PER_CHUNK }, (_, index) => getSample(minuteIndex, index));
  const columnKeys = Object.keys(getSample(0, 0)) as (keyof ReturnType<typeof getSample>)[];
  const columns = columnKeys.map((key) => [key, samples.map((sample) => sample[key])]);
  return { sampleCount: SAMPLES_PER_CHUNK, columns: Object.fromEntries(columns) };
}

/**
 * Uploads a 5-minute drive due east along latitude 52.0712, at 2,500 rpm and −0.5 bar. From 10 s to 14 s of each
 * minute it has a pull from 3,000 to 6,900 rpm, with 1.0 bar in the first minute and 0.1 bar more in each next one.
 */
export async function uploadKnownDrive(owner: TestAccount, options: Partial<DriveUploadOptions> = {}) {
  const chunks = Array.from({ length: MINUTE_COUNT }, (_, minuteIndex) => buildChunk(minuteIndex));
  const { drive } = await owner.uploadDrive(await buildDriveUpload({ chunks, ...options }));
  return drive;
}
