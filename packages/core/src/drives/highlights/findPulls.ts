import { roundToStoredPrecision } from '../../telemetry/channels';
import { type DriveSamples, getSampleValue } from '../driveSamples';
import { getRangeStatistics } from '../rangeStatistics';
import { findRuns, getFullRange, getRangeDurationMs, type SampleRange } from '../sampleRanges';
import { SAMPLE_INTERVAL_MS } from '../sampleTiming';
import type { YieldToEventLoop } from '../yieldToEventLoop';
import type { PullHighlight } from './highlight';
import { toHighlightInterval } from './highlightInterval';
import { findLargestRpmRise, getRpmGain, type RpmRise } from './rpmRise';

const MIN_THROTTLE_PERCENT = 85;
const MIN_DURATION_MS = 1_500;
const MIN_RPM_GAIN = 800;

/** A run's last sample counts for a whole interval, and holds a reading that can be another interval old. */
const DURATION_UNCERTAINTY_MS = 2 * SAMPLE_INTERVAL_MS;

/** Below this boost, the wideband sensor still reads the fuel cut of the preceding gear change. */
const UNDER_BOOST_BAR = 0.5;

const PULLS_PER_STEP = 100;

function findLeanestMixture(
  samples: DriveSamples,
  channelKey: 'afr' | 'lambda',
  range: SampleRange,
): number | null {
  const boostRuns = findRuns(range, (index) => (samples.columns.boost?.[index] ?? NaN) > UNDER_BOOST_BAR);
  const maxima = boostRuns.flatMap((run) => getRangeStatistics(samples, channelKey, run)?.max ?? []);
  return maxima.length === 0 ? null : Math.max(...maxima);
}

function getIatRise(samples: DriveSamples, range: SampleRange): number | null {
  const firstIat = getSampleValue(samples, 'iat', range.startIndex);
  const statistics = getRangeStatistics(samples, 'iat', range);
  if (firstIat === null || statistics === null) return null;
  return roundToStoredPrecision('iat', statistics.max - firstIat);
}

function toPull(samples: DriveSamples, run: SampleRange, rise: RpmRise): PullHighlight {
  return {
    kind: 'fullThrottlePull',
    ...toHighlightInterval(run, rise.endIndex - 1),
    startRpm: rise.startRpm,
    endRpm: rise.endRpm,
    peakBoost: getRangeStatistics(samples, 'boost', run)?.max ?? null,
    leanestAfr: findLeanestMixture(samples, 'afr', run),
    leanestLambda: findLeanestMixture(samples, 'lambda', run),
    iatRise: getIatRise(samples, run),
  };
}

export async function findPulls(
  samples: DriveSamples,
  yieldToEventLoop: YieldToEventLoop,
): Promise<PullHighlight[]> {
  const { tps, rpm } = samples.columns;
  if (tps === undefined || rpm === undefined) return [];

  const pulls: PullHighlight[] = [];
  for (const run of findRuns(getFullRange(samples), (index) => (tps[index] ?? NaN) >= MIN_THROTTLE_PERCENT)) {
    if (getRangeDurationMs(run) - DURATION_UNCERTAINTY_MS < MIN_DURATION_MS) continue;
    const rise = findLargestRpmRise(rpm, run);
    if (rise === null || getRpmGain(rise) < MIN_RPM_GAIN) continue;
    if (pulls.length % PULLS_PER_STEP === 0) await yieldToEventLoop();
    pulls.push(toPull(samples, run, rise));
  }
  return pulls;
}
