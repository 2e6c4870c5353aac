import type { Services } from '../../services/services';
import type { Preferences } from '../preferences/preferences';
import type { LiveTelemetry } from '../telemetry/liveTelemetry';
import { getDefaultDriveName } from './defaultDriveName';
import { createDriveSampler, type DriveSampler } from './driveSampler';
import { createDriveWriter, type DriveWriter, type WriteObserver } from './driveWriter';
import type { StorageDependencies } from './finishDrive';

export interface DriveDependencies extends StorageDependencies, Pick<Services, 'createUuid'> {
  /** The vehicle of the remembered interface. */
  getVehicleId: () => string | null;
  preferences: Preferences;
  telemetry: LiveTelemetry;
}

/** The same instant on the system clock and on the monotonic clock. */
export interface DriveStart {
  startedAt: number;
  startTimeMs: number;
}

export interface ActiveDrive
  extends
    DriveStart,
    Pick<DriveSampler, 'takeSamplesBefore' | 'addPosition'>,
    Pick<DriveWriter, 'addAlertEvent' | 'addOngoingAlert'> {
  id: string;
  /** Drops the samples after `endTimeMs`. Resolves with `id`, or with null when the drive is not stored yet. */
  completeDrive: (endTimeMs: number) => Promise<string | null>;
}

export function startActiveDrive(
  { startedAt, startTimeMs }: DriveStart,
  dependencies: DriveDependencies,
  writeObserver: WriteObserver,
): ActiveDrive {
  const { account, gpsEnabled } = dependencies.preferences.store.getState();
  const drive = {
    id: dependencies.createUuid(),
    ownerId: account?.id ?? null,
    vehicleId: dependencies.getVehicleId(),
    name: getDefaultDriveName(startedAt),
    startedAt,
    gpsEnabled,
  };
  const writer = createDriveWriter(drive, dependencies, writeObserver);
  const sampler = createDriveSampler(startTimeMs, dependencies.telemetry, writer);
  return {
    id: drive.id,
    startedAt,
    startTimeMs,
    takeSamplesBefore: sampler.takeSamplesBefore,
    addPosition: sampler.addPosition,
    addAlertEvent: writer.addAlertEvent,
    addOngoingAlert: writer.addOngoingAlert,
    async completeDrive(endTimeMs) {
      const isStored = await writer.completeDrive(sampler.takeFinalSamples(endTimeMs));
      return isStored ? drive.id : null;
    },
  };
}
