import type { QueryKey } from '@tanstack/react-query';

export function getGrantsQueryKey(vehicleId: string): QueryKey {
  return ['grants', vehicleId];
}

export function getShareLinksQueryKey(driveId: string): QueryKey {
  return ['shareLinks', driveId];
}
