/** Arranges the state of a launched `phone` without its screens. */
export function setOnline(phone, isOnline: boolean) {
  return phone.runInApp(({ services }, value) => services.networkMonitor.setOnline(value), isOnline);
}

export function setSimulatorState(phone, changes) {
  return phone.runInApp(({ services }, state) => services.ecuSimulator.store.setState(state), changes);
}

export function overrideChannels(phone, overrides) {
  return phone.runInApp(({ services }, values) => services.ecuSimulator.overrideChannels(values), overrides);
}

/** Stores a vehicle without an owner, and resolves with its id. */
export function storePhoneVehicle(phone, fields) {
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
