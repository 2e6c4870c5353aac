/** No result is cached beyond its screen (`gcTime: 0`), because access to a shared drive can be revoked. */
import type { DrivePull, PullSlots } from '@engine-telemetry/core/chart/pullSlots';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import { isPull } from '@engine-telemetry/core/drives/highlights/highlight';
import { readPullCurves, type PullCurves } from '@engine-telemetry/core/drives/highlights/pullCurve';
import { skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PullSource } from './pullSource';

export interface DriveWithPulls {
  drive: Drive;
  pulls: DrivePull[];
}

interface SlotCurves {
  /** Null for a free slot, and until a slot's curves are read. */
  curvesBySlot: (PullCurves | null)[];
  isLoading: boolean;
  /** Repeats the reads that failed. Null when none did. */
  retryFailedReads: (() => void) | null;
}

export function useDrivePulls(source: PullSource, driveId: string): UseQueryResult<DriveWithPulls> {
  return useQuery({
    queryKey: [...source.queryKey, 'pulls', driveId],
    queryFn: async () => {
      const { drive, overview } = await source.readDrive(driveId);
      return { drive, pulls: overview.highlights.filter(isPull).map((pull) => ({ drive, pull })) };
    },
    gcTime: 0,
  });
}

export function useOtherDrives(source: PullSource, drive: Drive): UseQueryResult<Drive[]> {
  return useQuery({
    queryKey: [...source.queryKey, 'drivesWithPulls', drive.vehicleId],
    queryFn: () => source.listDrives(drive.vehicleId),
    select: (drives) => drives.filter(({ id }) => id !== drive.id),
    gcTime: 0,
  });
}

function combineCurveResults(results: UseQueryResult<PullCurves>[]): SlotCurves {
  const failedResults = results.filter(({ isError }) => isError);
  return {
    curvesBySlot: results.map(({ data }) => data ?? null),
    isLoading: results.some(({ isLoading }) => isLoading),
    retryFailedReads:
      failedResults.length === 0 ? null : () => failedResults.forEach(({ refetch }) => void refetch()),
  };
}

export function useSlotCurves(source: PullSource, slots: PullSlots): SlotCurves {
  return useQueries({
    queries: slots.map((slot, slotIndex) => ({
      queryKey: [...source.queryKey, 'pullCurves', slotIndex, slot?.drive.id, slot?.pull.startMs],
      queryFn:
        slot === null ? skipToken : () => readPullCurves(source.createChunkReader(slot.drive.id), slot.pull),
      staleTime: Infinity,
      gcTime: 0,
    })),
    combine: combineCurveResults,
  });
}
