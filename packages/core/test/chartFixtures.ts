import type { LaneChartInput } from '../src/chart/laneChart';
import { buildChannelOverview, type MinMaxOverview } from '../src/chart/minMaxOverview';
import type { ChunkStatus, SampleLoadState } from '../src/chart/sampleLoadState';
import { getFullViewport } from '../src/chart/viewport';
import type { DriveSamples } from '../src/drives/driveSamples';
import { getChunkCount } from '../src/drives/sampleTiming';
import { CHANNEL_KEYS, type ChannelKey } from '../src/telemetry/channels';
import { METRIC_UNITS } from '../src/telemetry/units';

/** All `columns` have the same length. NaN is a gap. */
export function toDriveSamples(columns: Partial<Record<ChannelKey, ArrayLike<number>>>): DriveSamples {
  const entries = Object.entries(columns).map(([key, values]) => [key, Float64Array.from(values)] as const);
  return { sampleCount: entries[0]?.[1].length ?? 0, columns: Object.fromEntries(entries) };
}

export function buildMinMaxOverview(samples: DriveSamples): MinMaxOverview {
  const entries = CHANNEL_KEYS.map((key) => [key, buildChannelOverview(samples, key)] as const);
  return Object.fromEntries(entries.filter(([, overview]) => overview !== null));
}

export function createLoadedState(samples: DriveSamples): SampleLoadState {
  const chunkStatuses = new Array<ChunkStatus>(getChunkCount(samples.sampleCount)).fill('loaded');
  return { samples, chunkStatuses, error: null };
}

/** Returns the input that draws all channels of `samples` for the whole drive. */
export function createLaneChartInput(
  samples: DriveSamples,
  overrides: Partial<LaneChartInput> = {},
): LaneChartInput {
  return {
    sampleCount: samples.sampleCount,
    overview: buildMinMaxOverview(samples),
    samples,
    alertEvents: [],
    laneKeys: CHANNEL_KEYS.filter((key) => key in samples.columns),
    viewport: getFullViewport(samples.sampleCount),
    width: 320,
    height: 100,
    units: METRIC_UNITS,
    ...overrides,
  };
}
