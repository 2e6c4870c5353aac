/** Downloads the samples of the user's own drives. It works whatever the sync switch, and resumes after a failure. */
import type { SyncSnapshot } from '@engine-telemetry/core/api/syncEndpoints';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import { getChunkCount } from '@engine-telemetry/core/drives/sampleTiming';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getActiveUserId } from '../../account/accountSession';
import { createSyncContext, type SyncDependencies } from './syncContext';

/** Small enough for the 15 s timeout on a slow link, and for parsing without delaying Bluetooth frames. */
const CHUNKS_PER_REQUEST = 5;

export interface DriveDownloader {
  /** The progress of each running download, from 0 to 1. */
  store: StoreApi<{ fractionsByDriveId: Record<string, number | undefined> }>;
  /** A call during a download of the same drive shares its result. */
  downloadDrive: (drive: Drive) => Promise<void>;
  /** Asks the server, so the count includes drives that this phone has not pulled. */
  countOnlineOnlyDrives: () => Promise<number>;
  downloadOnlineOnlyDrives: (ownerId: string, onProgress: (fraction: number) => void) => Promise<void>;
}

export function createDriveDownloader(dependencies: SyncDependencies): DriveDownloader {
  const { accountSession, syncApi, syncRepository } = dependencies;
  const { sendAuthenticated } = accountSession;
  const store: DriveDownloader['store'] = createStore(() => ({ fractionsByDriveId: {} }));
  const downloadsByDriveId = new Map<string, Promise<void>>();

  function setFraction(driveId: string, fraction: number | undefined): void {
    store.setState((state) => ({ fractionsByDriveId: { ...state.fractionsByDriveId, [driveId]: fraction } }));
  }

  async function fetchSamples({ id, sampleCount }: Drive): Promise<void> {
    const chunkCount = getChunkCount(sampleCount);
    let storedChunkCount = await syncRepository.countStoredChunks(id);
    while (storedChunkCount < chunkCount) {
      const range = {
        firstChunkIndex: storedChunkCount,
        chunkCount: Math.min(CHUNKS_PER_REQUEST, chunkCount - storedChunkCount),
      };
      const chunks = await sendAuthenticated((sessionToken) => syncApi.getChunks(sessionToken, id, range));
      if (chunks.length !== range.chunkCount) {
        throw new RangeError(`getChunks returned ${chunks.length} chunks for chunkCount ${range.chunkCount}`);
      }
      const isStillNeeded = await syncRepository.saveDownloadedChunks(id, storedChunkCount, chunks);
      if (!isStillNeeded) return;
      storedChunkCount += chunks.length;
      setFraction(id, storedChunkCount / chunkCount);
    }
    const completion = await sendAuthenticated((sessionToken) =>
      syncApi.getDriveCompletion(sessionToken, id),
    );
    await syncRepository.completeDownload(id, completion);
  }

  function downloadDrive(drive: Drive): Promise<void> {
    const runningDownload = downloadsByDriveId.get(drive.id);
    if (runningDownload !== undefined) return runningDownload;
    const download = fetchSamples(drive).finally(() => {
      downloadsByDriveId.delete(drive.id);
      setFraction(drive.id, undefined);
    });
    downloadsByDriveId.set(drive.id, download);
    return download;
  }

  async function findOnlineOnlyDrives({ drives }: SyncSnapshot): Promise<Drive[]> {
    const excludedDriveIds = await syncRepository.getDriveIdsWithoutDownload();
    return drives.filter(({ id }) => !excludedDriveIds.has(id));
  }

  return {
    store,
    downloadDrive,

    async countOnlineOnlyDrives() {
      const drives = await findOnlineOnlyDrives(await sendAuthenticated(syncApi.getSnapshot));
      return drives.length;
    },

    async downloadOnlineOnlyDrives(ownerId, onProgress) {
      const isCancelled = (): boolean => getActiveUserId(accountSession.store.getState()) !== ownerId;
      const { sendRequest, throwIfCancelled } = createSyncContext(dependencies, ownerId, isCancelled);
      const snapshot = await sendRequest(syncApi.getSnapshot);
      await syncRepository.mergeVehicles(ownerId, snapshot.vehicles);
      const drives = await findOnlineOnlyDrives(snapshot);
      for (const [driveIndex, drive] of drives.entries()) {
        throwIfCancelled();
        await syncRepository.mergeDrives(ownerId, [drive]);
        await downloadDrive(drive);
        onProgress((driveIndex + 1) / drives.length);
      }
    },
  };
}
