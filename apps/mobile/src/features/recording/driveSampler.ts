/**
 * Maps monotonic time to the samples of one drive. Sample `i` holds the values at `startTimeMs + i * 100`,
 * however late it is taken, so the result does not depend on timers.
 */
import type { GpsPosition } from '@engine-telemetry/core/drives/chunkBuilder';
import { MAX_SAMPLE_COUNT, SAMPLE_INTERVAL_MS } from '@engine-telemetry/core/drives/sampleTiming';
import { EMPTY_VALUES } from '@engine-telemetry/core/telemetry/channels';

import type { LiveTelemetry } from '../telemetry/liveTelemetry';
import type { DriveWriter } from './driveWriter';

const GAP_TIMEOUT_MS = 1_000;
/** Fixes at least this far apart are from a 1 Hz receiver, whose jitter can put two of them in one second. */
const MIN_ONE_HERTZ_INTERVAL_MS = 850;
const SAMPLES_PER_SECOND = 1_000 / SAMPLE_INTERVAL_MS;

export interface DriveSampler {
  /** Takes the samples before `timeMs`. A frame that arrives at exactly `timeMs` belongs in the next one. */
  takeSamplesBefore: (timeMs: number) => void;
  /** Takes the samples up to and including `timeMs`, and returns their total count. */
  takeFinalSamples: (timeMs: number) => number;
  /** Attaches `position` to the sample nearest to `timeMs`. Of a faster receiver, it keeps one fix a second. */
  addPosition: (position: GpsPosition, timeMs: number) => void;
}

export function createDriveSampler(
  startTimeMs: number,
  telemetry: LiveTelemetry,
  writer: DriveWriter,
): DriveSampler {
  const hasPositionBySecond = new Uint8Array(MAX_SAMPLE_COUNT / SAMPLES_PER_SECOND);
  let previousFixTimeMs = -Infinity;

  function getFractionalIndex(timeMs: number): number {
    return (timeMs - startTimeMs) / SAMPLE_INTERVAL_MS;
  }

  function takeSamples(sampleCount: number): void {
    for (let sampleIndex = writer.getSampleCount(); sampleIndex < sampleCount; sampleIndex += 1) {
      const sampleTimeMs = startTimeMs + sampleIndex * SAMPLE_INTERVAL_MS;
      const isGap = sampleTimeMs - (telemetry.getLastFrameTimeMs() ?? -Infinity) > GAP_TIMEOUT_MS;
      writer.addSample(isGap ? EMPTY_VALUES : telemetry.getValues(sampleTimeMs));
    }
  }

  return {
    takeSamplesBefore: (timeMs) =>
      takeSamples(Math.min(Math.ceil(getFractionalIndex(timeMs)), MAX_SAMPLE_COUNT)),
    takeFinalSamples(timeMs) {
      const sampleCount = Math.min(Math.floor(getFractionalIndex(timeMs)) + 1, MAX_SAMPLE_COUNT);
      takeSamples(sampleCount);
      return sampleCount;
    },
    addPosition(position, timeMs) {
      const sampleIndex = Math.round(getFractionalIndex(timeMs));
      const secondIndex = Math.floor(sampleIndex / SAMPLES_PER_SECOND);
      const isRedundant =
        hasPositionBySecond[secondIndex] === 1 && timeMs - previousFixTimeMs < MIN_ONE_HERTZ_INTERVAL_MS;
      previousFixTimeMs = timeMs;
      if (sampleIndex < 0 || sampleIndex >= MAX_SAMPLE_COUNT || isRedundant) return;
      hasPositionBySecond[secondIndex] = 1;
      writer.addPosition(sampleIndex, position);
    },
  };
}
