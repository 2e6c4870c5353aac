import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../../database/database';
import type { VehicleRepository } from '../../database/vehicleRepository';
import type { Services } from '../../services/services';
import type { Connection } from '../connection/connection';

export interface VehicleNameDependencies extends Pick<Services, 'reportError'> {
  connection: Pick<Connection, 'store'>;
  database: Database;
  vehicleRepository: VehicleRepository;
}

/** Follows the name of the remembered interface's vehicle. */
export function createVehicleNameStore({
  connection,
  database,
  reportError,
  vehicleRepository,
}: VehicleNameDependencies): StoreApi<{ isLoaded: boolean; vehicleName: string | null }> {
  const store = createStore(() => ({ isLoaded: false, vehicleName: null as string | null }));

  async function loadVehicleName(): Promise<void> {
    const vehicleId = connection.store.getState().rememberedInterface?.vehicleId ?? null;
    try {
      const vehicles = await vehicleRepository.listVehicles();
      store.setState({
        isLoaded: true,
        vehicleName: vehicles.find(({ id }) => id === vehicleId)?.name ?? null,
      });
    } catch (error) {
      store.setState({ isLoaded: true });
      reportError('loadVehicleName', error);
    }
  }

  connection.store.subscribe((state, previous) => {
    if (state.rememberedInterface?.vehicleId !== previous.rememberedInterface?.vehicleId) {
      void loadVehicleName();
    }
  });
  database.subscribeToChanges(({ changedTables }) => {
    if (changedTables.includes('vehicles')) void loadVehicleName();
  });
  void loadVehicleName();
  return store;
}
