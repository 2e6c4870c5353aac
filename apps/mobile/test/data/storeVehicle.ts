import type { StoredVehicle } from '../../src/database/vehicleRepository';
import type { TestApp } from '../runtime/startTestRuntime';

/** Stores a vehicle without an owner, and resolves with its id. */
export async function storeVehicle({ services, runtime }: TestApp, fields: Partial<StoredVehicle> = {}) {
  const vehicle = {
    id: services.createUuid(),
    ownerId: null,
    name: 'Silvia S15',
    make: 'Nissan',
    model: 'Silvia',
    year: 1999,
    createdAt: services.clock.getEpochMs(),
    ...fields,
  };
  await runtime.vehicleRepository.createVehicle(vehicle);
  return vehicle.id;
}
