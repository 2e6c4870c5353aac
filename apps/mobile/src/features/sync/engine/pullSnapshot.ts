import type { SyncContext } from './syncContext';

/** Keeps each transaction short, because the recorder's writes wait for it. */
const DRIVES_PER_TRANSACTION = 50;

/** Applies the server's vehicles, drive metadata and tombstones. Only a tombstone deletes a local row. */
export async function pullSnapshot(context: SyncContext): Promise<void> {
  const { ownerId, sendRequest, syncApi, syncRepository, throwIfCancelled } = context;
  const snapshot = await sendRequest((sessionToken) => syncApi.getSnapshot(sessionToken));
  await syncRepository.mergeVehicles(ownerId, snapshot.vehicles);

  const confirmedVersions = await syncRepository.getConfirmedDriveVersions(ownerId);
  const changedDrives = snapshot.drives.filter(
    ({ id, updatedAt }) => confirmedVersions.get(id) !== updatedAt,
  );
  for (let offset = 0; offset < changedDrives.length; offset += DRIVES_PER_TRANSACTION) {
    throwIfCancelled();
    await syncRepository.mergeDrives(ownerId, changedDrives.slice(offset, offset + DRIVES_PER_TRANSACTION));
  }

  const deletedLocalDriveIds = snapshot.deletedDriveIds.filter((driveId) => confirmedVersions.has(driveId));
  for (const driveId of deletedLocalDriveIds) await syncRepository.purgeDrive(driveId);
  await syncRepository.purgeVehicles(ownerId, snapshot.deletedVehicleIds);
  await syncRepository.requeueAbsentRows(ownerId, snapshot);
}
