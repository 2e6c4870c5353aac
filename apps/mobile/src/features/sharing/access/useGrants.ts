import type { Grant } from '@engine-telemetry/core/api/sharingEndpoints';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../../services/ServicesContext';
import { useSharingQuery, useUpdateSharingList } from '../useSharingQuery';

export function useGrants(vehicleId: string): UseQueryResult<Grant[]> {
  const { sharingApi } = useServices();
  return useSharingQuery(['grants', vehicleId], (sessionToken) =>
    sharingApi.listGrants(sessionToken, vehicleId),
  );
}

/** Returns a function that shows a new or changed grant in the list of `useGrants`. */
export function useShowGrant(vehicleId: string): (grant: Grant) => void {
  const updateGrants = useUpdateSharingList<Grant>(['grants', vehicleId]);
  return (grant) => updateGrants((grants) => [...grants.filter(({ id }) => id !== grant.id), grant]);
}
