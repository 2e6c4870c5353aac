import type { LaneChartInput } from '../src/chart/laneChart';
import { buildChannelOverview, type MinMaxOverview } from '../src/chart/minMaxOverview';
import type { ChunkStatus, SampleLoadState } from '../src/chart/sampleLoadState';
import { getFullViewport } from '../src/chart/viewport';
import type { DriveSamples } from '../src/drives/driveSamples';
import { getChunkCount } from '../src/drives/sampleTiming';
import { CHANNEL_KEYS } from '../src/telemetry/channels';
import { METRIC_UNITS } from '../src/telemetry/units';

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
