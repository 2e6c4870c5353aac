import { storeDrive, type DriveOptions } from '../data/storeDrive';
import { storeVehicle } from '../data/storeVehicle';
import type { TestApp } from '../runtime/startTestRuntime';
import { OWNER_CREDENTIALS, THREE_CHUNKS } from './syncData';

/** The steps of a sync test on one running phone. */
export function createSyncActions({ services, runtime }: TestApp) {
  const { accountSession, database, driveRepository, syncEngine, vehicleRepository } = runtime;
  const getOwnerId = () => accountSession.store.getState().user?.id ?? null;

  /** Waits for the run that the last action triggered, if any, without requesting one. */
  async function waitForSync() {
    await services.clock.advanceTime(0);
    if (!syncEngine.store.getState().isRunning) return;
    await new Promise<void>((resolve) =>
      syncEngine.store.subscribe(({ isRunning }) => {
        if (!isRunning) resolve();
      }),
    );
  }

  return {
    waitForSync,
    syncNow: syncEngine.syncNow,
    async signIn(credentials = OWNER_CREDENTIALS) {
      await accountSession.signIn(credentials);
      await waitForSync();
    },
    async restoreNetwork() {
      services.networkMonitor.setOnline(true);
      await waitForSync();
    },
    /** Stores an ended drive of the signed-in account, as the recorder does. */
    storeDrive: ({ row, ...options }: DriveOptions = {}) =>
      storeDrive(database, { chunks: THREE_CHUNKS, ...options, row: { owner_id: getOwnerId(), ...row } }),
    storeVehicle: (name = 'Silvia S15') =>
      storeVehicle({ services, runtime }, { name, ownerId: getOwnerId() }),
    renameDrive: (driveId: string, name: string) =>
      driveRepository.renameDrive(driveId, name, services.clock.getEpochMs()),
    renameVehicle: (vehicleId: string, name: string) =>
      vehicleRepository.updateVehicle(
        vehicleId,
        { name, make: null, model: null, year: null },
        services.clock.getEpochMs(),
      ),
    deleteVehicle: (vehicleId: string) =>
      vehicleRepository.deleteVehicle(vehicleId, services.clock.getEpochMs()),
    findDrive: driveRepository.findDrive,
    listDrives: () => driveRepository.listDrives({ vehicleId: null, cursor: null, limit: 1_000 }),
    readLocalChunks: (driveId: string, chunkCount = THREE_CHUNKS.length) =>
      driveRepository.createChunkReader(driveId)(0, chunkCount),
    downloadDrive: async (driveId: string) =>
      runtime.driveDownloader.downloadDrive((await driveRepository.findDrive(driveId))!),
    getServerSnapshot: () => accountSession.sendAuthenticated(services.syncApi.getSnapshot),
    readServerChunks: (driveId: string) =>
      accountSession.sendAuthenticated((token) =>
        services.syncApi.getChunks(token, driveId, { firstChunkIndex: 0, chunkCount: 30 }),
      ),
  };
}
