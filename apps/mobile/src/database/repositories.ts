import { createAlertEventRepository, type AlertEventRepository } from './alertEventRepository';
import type { Database } from './database';
import { createDriveRepository, type DriveRepository } from './driveRepository';
import { createInterfaceRepository, type InterfaceRepository } from './interfaceRepository';
import { createPreferenceRepository, type PreferenceRepository } from './preferenceRepository';
import { createRecordingRepository, type RecordingRepository } from './recordingRepository';
import { createSyncRepository, type SyncRepository } from './syncRepository';
import { createVehicleRepository, type VehicleRepository } from './vehicleRepository';

export interface Repositories {
  alertEventRepository: AlertEventRepository;
  driveRepository: DriveRepository;
  interfaceRepository: InterfaceRepository;
  preferenceRepository: PreferenceRepository;
  recordingRepository: RecordingRepository;
  syncRepository: SyncRepository;
  vehicleRepository: VehicleRepository;
}

export function createRepositories(database: Database): Repositories {
  return {
    alertEventRepository: createAlertEventRepository(database),
    driveRepository: createDriveRepository(database),
    interfaceRepository: createInterfaceRepository(database),
    preferenceRepository: createPreferenceRepository(database),
    recordingRepository: createRecordingRepository(database),
    syncRepository: createSyncRepository(database),
    vehicleRepository: createVehicleRepository(database),
  };
}
