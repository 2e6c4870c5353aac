import type { ChannelKey } from '../../telemetry/channels';
import { addChunk, createDriveSamples, type DriveSamples, getSampleValue } from '../driveSamples';
import type { ChunkReader } from '../sampleChunk';
import { getChunkCount, getDurationMs, SAMPLES_PER_CHUNK } from '../sampleTiming';
import type { PullHighlight } from './highlight';
import { toSampleRange } from './highlightInterval';
import { findLargestRpmRise } from './rpmRise';

/** Points with strictly rising RPM. Values are in the channel's stored unit. */
export type PullCurve = [rpm: number, value: number][];

export type PullCurves = Record<'boost' | 'afr' | 'lambda' | 'ignitionAngle', PullCurve>;

type PullInterval = Pick<PullHighlight, 'startMs' | 'endMs'>;

/** Returns `channelKey` against RPM over the RPM range of `pull`. Empty when the channel has no data there. */
export function getPullCurve(samples: DriveSamples, pull: PullInterval, channelKey: ChannelKey): PullCurve {
  const rise = samples.columns.rpm && findLargestRpmRise(samples.columns.rpm, toSampleRange(pull));
  if (!rise) return [];
  const curve: PullCurve = [];
  let lastRpm = -Infinity;
  for (let index = rise.startIndex; index < rise.endIndex; index += 1) {
    const rpm = getSampleValue(samples, 'rpm', index);
    const value = getSampleValue(samples, channelKey, index);
    if (rpm === null || value === null || rpm <= lastRpm) continue;
    curve.push([rpm, value]);
    lastRpm = rpm;
  }
  return curve;
}

/** Returns the curves of a pull whose drive is not in memory. Reads only the chunks that hold `pull`. */
export async function readPullCurves(readChunks: ChunkReader, pull: PullInterval): Promise<PullCurves> {
  const { startIndex, endIndex } = toSampleRange(pull);
  const firstChunkIndex = Math.floor(startIndex / SAMPLES_PER_CHUNK);
  const chunks = await readChunks(firstChunkIndex, getChunkCount(endIndex) - firstChunkIndex);
  const samples = createDriveSamples(chunks.length * SAMPLES_PER_CHUNK);
  for (const [offset, chunk] of chunks.entries()) {
    if (chunk !== null) addChunk(samples, offset, chunk);
  }

  const offsetMs = getDurationMs(firstChunkIndex * SAMPLES_PER_CHUNK);
  const interval = { startMs: pull.startMs - offsetMs, endMs: pull.endMs - offsetMs };
  return {
    boost: getPullCurve(samples, interval, 'boost'),
    afr: getPullCurve(samples, interval, 'afr'),
    lambda: getPullCurve(samples, interval, 'lambda'),
    ignitionAngle: getPullCurve(samples, interval, 'ignitionAngle'),
  };
}
