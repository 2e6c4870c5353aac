import type { DrivePull, PullSlots } from '@engine-telemetry/core/chart/pullSlots';
import { readPullCurves, type PullCurves } from '@engine-telemetry/core/drives/highlights/pullCurve';
import { skipToken, useQueries, type UseQueryResult } from '@tanstack/react-query';

import { createDriveChunkReader } from '../api/queries';
import { useOpenDrive } from '../driveView/openDrive';

interface PullCurvesResult {
  /** Null for a free slot, and while a slot's curves load. */
  curvesBySlot: (PullCurves | null)[];
  isLoading: boolean;
  failedQueries: UseQueryResult<PullCurves>[];
}

function combineQueries(queries: UseQueryResult<PullCurves>[]): PullCurvesResult {
  return {
    curvesBySlot: queries.map(({ data }) => data ?? null),
    isLoading: queries.some(({ isLoading }) => isLoading),
    failedQueries: queries.filter(({ isError }) => isError),
  };
}

export function usePullCurves(slots: PullSlots): PullCurvesResult {
  const { detail, readChunks } = useOpenDrive();

  function readCurves({ drive, pull }: DrivePull): Promise<PullCurves> {
    return readPullCurves(drive.id === detail.drive.id ? readChunks : createDriveChunkReader(drive.id), pull);
  }

  return useQueries({
    queries: slots.map((slot, slotIndex) => ({
      queryKey: slot === null ? ['freeSlot', slotIndex] : ['pullCurves', slot.drive.id, slot.pull.startMs],
      queryFn: slot === null ? skipToken : () => readCurves(slot),
      staleTime: Infinity,
    })),
    combine: combineQueries,
  });
}
