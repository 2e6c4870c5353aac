import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { DriveCursor } from '../../database/driveRepository';
import type { StoredDrive } from '../../database/driveRows';
import { useRuntime } from '../../runtime/RuntimeContext';

export const PAGE_SIZE = 20;

function flattenPages({ pages }: InfiniteData<StoredDrive[]>): StoredDrive[] {
  return pages.flat();
}

/** Returns the drives of `vehicleId`, or all drives for null, as far as they have been paged in. */
export function useDrivePages(vehicleId: string | null): UseInfiniteQueryResult<StoredDrive[]> {
  const { driveRepository } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['drivePages', vehicleId],
    queryFn: ({ pageParam }) =>
      driveRepository.listDrives({ vehicleId, cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null as DriveCursor | null,
    getNextPageParam: (lastPage) => lastPage[PAGE_SIZE - 1],
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: { tables: ['drives', 'vehicles'] },
  });
}
