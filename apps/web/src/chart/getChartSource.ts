import type { DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';
import type { LaneChartInput } from '@engine-telemetry/core/chart/laneChart';

type ChartSource = Pick<LaneChartInput, 'sampleCount' | 'overview' | 'alertEvents'>;

export function getChartSource({ drive, overview, alertEvents }: DriveDetail): ChartSource {
  return { sampleCount: drive.sampleCount, overview: overview.minMax, alertEvents };
}
