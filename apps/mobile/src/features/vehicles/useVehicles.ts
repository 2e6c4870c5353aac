import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TableName } from '../../database/database';
import type { StoredVehicle } from '../../database/vehicleRepository';
import { useRuntime } from '../../runtime/RuntimeContext';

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
    queryFn: () => vehicleRepository.getVehicle(vehicleId),
    meta: { tables: SOURCE_TABLES },
  });
}
