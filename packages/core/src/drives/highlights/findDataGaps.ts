import { CHANNEL_KEYS } from '../../telemetry/channels';
import type { DriveSamples } from '../driveSamples';
import { findRuns, getFullRange, getRangeDurationMs } from '../sampleRanges';
import type { YieldToEventLoop } from '../yieldToEventLoop';
import type { HighlightOfKind } from './highlight';
import { toHighlightInterval } from './highlightInterval';

const MIN_GAP_DURATION_MS = 500;

/** Finds the ranges in which every channel is null. */
export async function findDataGaps(
  samples: DriveSamples,
  yieldToEventLoop: YieldToEventLoop,
): Promise<HighlightOfKind<'dataGap'>[]> {
  let gaps = [getFullRange(samples)];
  for (const channelKey of CHANNEL_KEYS) {
    const column = samples.columns[channelKey];
    if (column === undefined) continue;
    gaps = gaps.flatMap((gap) => findRuns(gap, (index) => Number.isNaN(column[index])));
    await yieldToEventLoop();
  }
  return gaps
    .filter((gap) => getRangeDurationMs(gap) >= MIN_GAP_DURATION_MS)
    .map((gap) => ({ kind: 'dataGap', ...toHighlightInterval(gap) }));
}
