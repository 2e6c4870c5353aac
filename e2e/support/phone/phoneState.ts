/** Arranges the state of a launched `phone` without its screens. */
import type { ChannelOverrides, SimulatorState } from '../../../apps/mobile/dev/simulator/ecuSimulator';
import type { StoredVehicle } from '../../../apps/mobile/src/database/vehicleRepository';
import type { Phone } from './phoneTest';

export function setOnline(phone: Phone, isOnline: boolean) {
  return phone.runInApp(({ services }, value) => services.networkMonitor.setOnline(value), isOnline);
}

export function setSimulatorState(phone: Phone, changes: Partial<SimulatorState>) {
  return phone.runInApp(({ services }, state) => services.ecuSimulator.store.setState(state), changes);
}

export function overrideChannels(phone: Phone, overrides: ChannelOverrides) {
  return phone.runInApp(({ services }, values) => services.ecuSimulator.overrideChannels(values), overrides);
}

/** Stores a vehicle without an owner, and resolves with its id. */
export function storePhoneVehicle(phone: Phone, fields: Partial<StoredVehicle> & { name: string }) {
  return phone.runInApp(async ({ runtime, services }, overrides) => {
    const vehicle = {
      id: services.createUuid(),
      ownerId: null,
      make: null,
      model: null,
      year: null,
      createdAt: services.clock.getEpochMs(),
      ...overrides,
    };
    await runtime.vehicleRepository.createVehicle(vehicle);
    return vehicle.id;
  }, fields);
}
