import * as fc from 'fast-check';

import { exportDrive } from '../drives/export/exportDrive';
import type { ChunkReader, SampleChunk } from '../drives/sampleChunk';
import { MAX_DRIVE_DURATION_MS, MAX_SAMPLE_COUNT } from '../drives/sampleTiming';
import { CHANNEL_KEYS } from '../telemetry/channels';
import { createSampleLoader } from './sampleLoader';
import {
  createSampleLoadState,
  describeDamagedChunks,
  getCursorValues,
  type ChunkStatus,
} from './sampleLoadState';
import { clampViewport, getSampleIndexAtFraction } from './viewport';

/** Every tenth chunk is damaged. In the others, no two cells are equal and some are null. */
function generateChunk(chunkIndex: number): SampleChunk | null {
  if (chunkIndex % 10 === 9) return null;
  const columns = CHANNEL_KEYS.map((key, keyIndex) => [
    key,
    Array.from({ length: 600 }, (_value, index) =>
      (index + keyIndex) % 37 === 0 ? null : chunkIndex * 600 + index + keyIndex / 32,
    ),
  ]);
  return { sampleCount: 600, columns: Object.fromEntries(columns) };
}

const readChunks: ChunkReader = async (firstIndex, count) =>
  Array.from({ length: count }, (_value, offset) => generateChunk(firstIndex + offset));

describe('getCursorValues', () => {
  it('equals the CSV row at any position and zoom level of a 4 h drive', async () => {
    const drive = { sampleCount: MAX_SAMPLE_COUNT, readChunks };
    const loader = createSampleLoader({
      ...drive,
      chunksPerRead: 4,
      yieldToEventLoop: () => Promise.resolve(),
    });
    await loader.start();
    const csvParts: string[] = [];
    await exportDrive({ ...drive, format: 'csv', writeText: (text) => void csvParts.push(text) });
    const csvRows = csvParts.join('').split('\n').slice(1);
    const timeArbitrary = fc.integer({ min: 0, max: MAX_DRIVE_DURATION_MS });
    const fractionArbitrary = fc.integer({ min: 0, max: 1_000 }).map((x) => x / 1_000);

    fc.assert(
      fc.property(timeArbitrary, timeArbitrary, fractionArbitrary, (startMs, endMs, fraction) => {
        const viewport = clampViewport({ startMs, endMs }, MAX_SAMPLE_COUNT);
        const sampleIndex = getSampleIndexAtFraction(viewport, fraction, MAX_SAMPLE_COUNT);

        const values = getCursorValues(loader.getState(), sampleIndex);

        const csvValues = csvRows[sampleIndex]?.split(',').map((cell) => (cell === '' ? null : Number(cell)));
        expect([sampleIndex * 100, ...CHANNEL_KEYS.map((key) => values?.[key]), null, null]).toEqual(
          csvValues,
        );
      }),
      { seed: 20_270_108, numRuns: 1_000 },
    );
  });

  it('returns null while the chunk of the sample is pending', () => {
    expect(getCursorValues(createSampleLoadState(600), 10)).toBeNull();
  });
});

describe('describeDamagedChunks', () => {
  it.each<[ChunkStatus[], string | null]>([
    [['loaded', 'pending', 'loaded'], null],
    [
      ['loaded', 'loaded', 'damaged'],
      "The data from 2:00 to 2:30 can't be read and shows as a gap. The rest of the drive is intact.",
    ],
    [
      ['loaded', 'damaged', 'damaged'],
      "2 parts, the first at 1:00, can't be read and show as gaps. The rest of the drive is intact.",
    ],
  ])('describes the chunks %j', (chunkStatuses, expectedText) => {
    expect(describeDamagedChunks({ ...createSampleLoadState(1_500), chunkStatuses })).toBe(expectedText);
  });
});
