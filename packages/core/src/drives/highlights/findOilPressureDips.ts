/**
 * Oil pressure depends on RPM and oil temperature, so a fixed limit misses a dip at high RPM. Each sample is
 * compared with the median of the drive's samples in the same RPM and oil temperature band.
 */
import type { DriveSamples } from '../driveSamples';
import { findRuns, getFullRange, mergeRuns, type SampleRange } from '../sampleRanges';
import type { YieldToEventLoop } from '../yieldToEventLoop';
import type { HighlightOfKind } from './highlight';
import { toHighlightInterval } from './highlightInterval';

const MIN_RPM = 2_000;
const RPM_BAND_WIDTH = 500;
const OIL_TEMP_BAND_WIDTH_C = 20;
const DIP_RATIO = 0.6;
const MIN_DIP_SAMPLE_COUNT = 2;
const MAX_REPEAT_GAP_MS = 1_000;

/** Exceeds the number of RPM bands, so that each pair of bands has its own key. */
const BAND_KEY_STRIDE = 1_000;
const SAMPLES_PER_STEP = 24_000;

type OilColumns = Record<'rpm' | 'oilTemp' | 'oilPress', Float64Array>;

/** Returns the sample indexes of each band. */
async function groupSamplesByBand(
  { rpm, oilTemp, oilPress }: OilColumns,
  yieldToEventLoop: YieldToEventLoop,
): Promise<Iterable<number[]>> {
  const bands = new Map<number, number[]>();
  for (let index = 0; index < rpm.length; index += 1) {
    if (index % SAMPLES_PER_STEP === 0) await yieldToEventLoop();
    const sampleRpm = rpm[index] ?? NaN;
    const oilTempBand = Math.floor((oilTemp[index] ?? NaN) / OIL_TEMP_BAND_WIDTH_C);
    const bandKey = oilTempBand * BAND_KEY_STRIDE + Math.floor(sampleRpm / RPM_BAND_WIDTH);
    if (sampleRpm <= MIN_RPM || Number.isNaN(bandKey) || Number.isNaN(oilPress[index])) continue;
    const band = bands.get(bandKey);
    if (band === undefined) bands.set(bandKey, [index]);
    else band.push(index);
  }
  return bands.values();
}

/** Counts instead of sorting: a band can hold a whole drive, but the sensor has at most 256 distinct values. */
function getMedianPressure(oilPress: Float64Array, sampleIndexes: number[]): number {
  const countsByPressure = new Map<number, number>();
  for (const index of sampleIndexes) {
    const pressure = oilPress[index] ?? NaN;
    countsByPressure.set(pressure, (countsByPressure.get(pressure) ?? 0) + 1);
  }
  let cumulativeCount = 0;
  for (const [pressure, count] of [...countsByPressure].sort(([first], [second]) => first - second)) {
    cumulativeCount += count;
    if (cumulativeCount >= sampleIndexes.length / 2) return pressure;
  }
  return NaN;
}

function findMinimumIndex(range: SampleRange, getValue: (sampleIndex: number) => number): number {
  let minIndex = range.startIndex;
  for (let index = range.startIndex; index < range.endIndex; index += 1) {
    if (getValue(index) < getValue(minIndex)) minIndex = index;
  }
  return minIndex;
}

export async function findOilPressureDips(
  samples: DriveSamples,
  yieldToEventLoop: YieldToEventLoop,
): Promise<HighlightOfKind<'oilPressureDip'>[]> {
  const { rpm, oilTemp, oilPress } = samples.columns;
  if (rpm === undefined || oilTemp === undefined || oilPress === undefined) return [];

  const medianPressures = new Float64Array(samples.sampleCount).fill(NaN);
  for (const sampleIndexes of await groupSamplesByBand({ rpm, oilTemp, oilPress }, yieldToEventLoop)) {
    const medianPressure = getMedianPressure(oilPress, sampleIndexes);
    for (const index of sampleIndexes) medianPressures[index] = medianPressure;
    await yieldToEventLoop();
  }

  const getRatio = (index: number): number => (oilPress[index] ?? NaN) / (medianPressures[index] ?? NaN);
  const dips = findRuns(getFullRange(samples), (index) => getRatio(index) < DIP_RATIO).filter(
    ({ startIndex, endIndex }) => endIndex - startIndex >= MIN_DIP_SAMPLE_COUNT,
  );
  return mergeRuns(dips, MAX_REPEAT_GAP_MS).map((dip) => {
    const lowestIndex = findMinimumIndex(dip, getRatio);
    return {
      kind: 'oilPressureDip',
      ...toHighlightInterval(dip, lowestIndex),
      minPressure: oilPress[lowestIndex] ?? NaN,
      medianPressure: medianPressures[lowestIndex] ?? NaN,
      rpm: rpm[lowestIndex] ?? NaN,
    };
  });
}
