import type { DrivePage, ListedDrive } from '@engine-telemetry/core/api/driveEndpoints';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import { useRefetchOnReturn } from '../useRefetchOnReturn';
import { useSharingQueryKey } from '../useSharingQuery';

function flattenPages({ pages }: InfiniteData<DrivePage>): ListedDrive[] {
  return pages.flatMap(({ drives }) => drives);
}

export function useSharedDrivePages(vehicleId: string): UseInfiniteQueryResult<ListedDrive[]> {
  const { accountSession } = useRuntime();
  const { sharingApi } = useServices();
  const query = useInfiniteQuery({
    queryKey: useSharingQueryKey(['drives', vehicleId]),
    queryFn: ({ pageParam: cursor }: { pageParam: string | undefined }) =>
      accountSession.sendAuthenticated((sessionToken) =>
        sharingApi.listDrives(sessionToken, { vehicleId, cursor }),
      ),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    gcTime: 0,
  });
  useRefetchOnReturn(query.refetch);
  return query;
}
