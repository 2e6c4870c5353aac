import * as v from 'valibot';

import { sampleChunkSchema } from '../src/drives/sampleChunk';
import { summarizeDrive } from '../src/drives/summarizeDrive';
import { yieldImmediately } from '../test/sampleColumns';
import { generateDrive, type GenerateDriveOptions } from './generateDrive';

function generateShortDrive(options?: Partial<GenerateDriveOptions>) {
  return generateDrive({ seed: 1, durationMs: 150_000, ...options });
}

async function getHighlightKinds(options: Partial<GenerateDriveOptions>) {
  const { overview } = await summarizeDrive({
    ...generateShortDrive(options),
    yieldToEventLoop: yieldImmediately,
  });
  return [...new Set(overview.highlights.map(({ kind }) => kind))];
}

it('gives valid chunks of 600 samples and a shorter last one', () => {
  const chunks = v.parse(v.array(sampleChunkSchema), generateShortDrive().chunks);

  expect(chunks.map(({ sampleCount }) => sampleCount)).toEqual([600, 600, 300]);
});

it('gives the same samples for the same seed', () => {
  expect(generateShortDrive().chunks).toEqual(generateShortDrive().chunks);
});

it('gives other samples for another seed', () => {
  expect(generateShortDrive({ seed: 4 }).chunks).not.toEqual(generateShortDrive().chunks);
});

it('omits the route on request', () => {
  expect(generateShortDrive({ hasRoute: false }).chunks[0]?.columns).not.toHaveProperty('lat');
});

it('warms up after a cold start', () => {
  const { chunks } = generateShortDrive({ isColdStart: true });

  expect(chunks[0]?.columns.coolantTemp?.[0]).toBe(16);
  expect(chunks[2]?.columns.coolantTemp?.[0]).toBeGreaterThan(60);
});

it.each<[Partial<GenerateDriveOptions>, string[]]>([
  [{ seed: 0 }, ['fullThrottlePull']],
  [{ seed: 2 }, ['fullThrottlePull']],
  [{ durationMs: 1_200_000 }, ['fullThrottlePull']],
  [{ mode: 'road' }, []],
  [{ mode: 'parked' }, []],
  [{ overheating: { startMs: 30_000, durationMs: 70_000 } }, ['alert', 'fullThrottlePull']],
  [{ knockStartMs: 60_000 }, ['fault', 'fullThrottlePull']],
  [{ oilPressureDropStartMs: 60_000 }, ['oilPressureDip', 'fullThrottlePull']],
  [{ gaps: [{ startMs: 60_000, durationMs: 4_000 }] }, ['fullThrottlePull', 'dataGap']],
])('with %j has the highlights %j', async (options, expectedKinds) => {
  expect(await getHighlightKinds(options)).toEqual(expectedKinds);
});
