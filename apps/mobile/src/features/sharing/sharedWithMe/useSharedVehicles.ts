import type { SharedVehicle } from '@engine-telemetry/core/api/sharingEndpoints';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../../services/ServicesContext';
import { useSharingQuery } from '../useSharingQuery';

export function useSharedVehicles(): UseQueryResult<SharedVehicle[]> {
  return useSharingQuery(['sharedVehicles'], useServices().sharingApi.listSharedVehicles);
}
