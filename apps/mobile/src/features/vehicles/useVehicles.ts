import type { VehicleDetails } from '@engine-telemetry/core/vehicles/vehicleForm';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TableName } from '../../database/database';
import type { StoredVehicle } from '../../database/vehicleRepository';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { usePreference } from '../preferences/usePreference';

const SOURCE_TABLES: TableName[] = ['vehicles', 'drives', 'interfaces'];

export function useVehicles(): UseQueryResult<StoredVehicle[]> {
  const { vehicleRepository } = useRuntime();
  return useQuery({
    queryKey: ['vehicles'],
    queryFn: vehicleRepository.listVehicles,
    meta: { tables: SOURCE_TABLES },
  });
}

export function useVehicle(vehicleId: string): UseQueryResult<StoredVehicle | null> {
  const { vehicleRepository } = useRuntime();
  return useQuery({
    queryKey: ['vehicles', vehicleId],
    queryFn: () => vehicleRepository.findVehicle(vehicleId),
    meta: { tables: SOURCE_TABLES },
  });
}

/** Returns a function that stores a new vehicle for the signed-in user, assigns `interfaceId` to it and resolves with its id. */
export function useCreateVehicle(
  interfaceId: string | undefined,
): (details: VehicleDetails) => Promise<string> {
  const { vehicleRepository } = useRuntime();
  const { clock, createUuid } = useServices();
  const ownerId = usePreference('account')?.id ?? null;
  return async (details) => {
    const vehicle = { ...details, id: createUuid(), ownerId, createdAt: clock.getEpochMs() };
    await vehicleRepository.createVehicle(vehicle, interfaceId);
    return vehicle.id;
  };
}
