import {
  driveEndpoints,
  type DriveDetail,
  type DriveListQuery,
  type DrivePage,
  type ListedDrive,
} from '@engine-telemetry/core/api/driveEndpoints';
import { createRemoteChunkReader } from '@engine-telemetry/core/api/remoteChunkReader';
import {
  sharingEndpoints,
  type OwnedVehicle,
  type SharedVehicle,
} from '@engine-telemetry/core/api/sharingEndpoints';
import type { ChunkReader } from '@engine-telemetry/core/drives/sampleChunk';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from './apiClient';

export function useOwnedVehicles(): UseQueryResult<{ vehicles: OwnedVehicle[] }> {
  return useQuery({
    queryKey: ['ownedVehicles'],
    queryFn: () => apiClient.sendRequest(sharingEndpoints.listOwnedVehicles, {}),
  });
}

export function useSharedVehicles(): UseQueryResult<{ vehicles: SharedVehicle[] }> {
  return useQuery({
    queryKey: ['sharedVehicles'],
    queryFn: () => apiClient.sendRequest(sharingEndpoints.listSharedVehicles, {}),
  });
}

/** The data is the drives of all pages that have loaded, newest first. */
export function useDriveList(
  query: Pick<DriveListQuery, 'vehicleId' | 'filter'>,
): UseInfiniteQueryResult<ListedDrive[]> {
  return useInfiniteQuery({
    queryKey: ['drives', query],
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      apiClient.sendRequest(driveEndpoints.listDrives, { query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined,
    getNextPageParam: (page: DrivePage) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ drives }) => drives),
  });
}

export function useDriveDetail(driveId: string): UseQueryResult<DriveDetail> {
  return useQuery({
    queryKey: ['drive', driveId],
    queryFn: () => apiClient.sendRequest(driveEndpoints.getDrive, { params: { driveId } }),
  });
}

export function createDriveChunkReader(driveId: string): ChunkReader {
  return createRemoteChunkReader((query) =>
    apiClient.sendRequest(driveEndpoints.getChunks, { params: { driveId }, query }),
  );
}
