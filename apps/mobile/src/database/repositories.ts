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
  preferenceRepository: PreferenceRepository;
  driveRepository: DriveRepository;
  interfaceRepository: InterfaceRepository;
  vehicleRepository: VehicleRepository;
  syncRepository: SyncRepository;
  recordingRepository: RecordingRepository;
}

export function createRepositories(database: Database): Repositories {
  return {
    alertEventRepository: createAlertEventRepository(database),
    preferenceRepository: createPreferenceRepository(database),
    driveRepository: createDriveRepository(database),
    interfaceRepository: createInterfaceRepository(database),
    vehicleRepository: createVehicleRepository(database),
    syncRepository: createSyncRepository(database),
    recordingRepository: createRecordingRepository(database),
  };
}
