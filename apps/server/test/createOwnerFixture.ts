import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

import type { DriveUpload, DriveUploadOptions } from '../dev/buildDriveUpload';
import type { TestServer } from './startTestServer';
import type { TestAccount } from './testAccount';
import { buildAlertEvent, buildTestDrive } from './testData';

interface OwnerFixture extends DriveUpload {
  owner: TestAccount;
  vehicle: Vehicle;
  /** The path parameters of the vehicle's and the drive's endpoints. */
  params: { vehicleId: string; driveId: string };
}

/** Creates an account with one vehicle and one uploaded drive that has a route and an alert event. */
export async function createOwnerFixture(
  server: TestServer,
  options?: Partial<DriveUploadOptions>,
): Promise<OwnerFixture> {
  const owner = await server.createAccount();
  const vehicle = await owner.uploadVehicle();
  const upload = await buildTestDrive({
    vehicleId: vehicle.id,
    alertEvents: [buildAlertEvent()],
    ...options,
  });
  await owner.uploadDrive(upload);
  return { ...upload, owner, vehicle, params: { vehicleId: vehicle.id, driveId: upload.drive.id } };
}
