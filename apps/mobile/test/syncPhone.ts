import { randomUUID } from 'node:crypto';

import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';

import { createFakeServer } from '../dev/fakes/fakeAccountServices';
import { interceptRequests, type RequestInterceptor } from '../dev/fakes/interceptRequests';
import { createNodeServices, type NodeServices } from '../dev/nodeServices';
import type { AppRuntime } from '../src/runtime/appRuntime';
import type { Services } from '../src/services/services';
import { startTestRuntime } from './startTestRuntime';
import { storeDrive } from './storeDrive';

type ServerClients = Pick<Services, 'authClient' | 'syncApi'>;

export const OWNER_CREDENTIALS = { email: 'owner@example.com', password: 'correct horse battery' };
export const OTHER_CREDENTIALS = { email: 'other@example.com', password: 'correct horse battery' };

export const THREE_CHUNKS: SampleChunk[] = [600, 600, 100].map((sampleCount, chunkIndex) => ({
  sampleCount,
  columns: { rpm: Array.from({ length: sampleCount }, (_sample, index) => 1_000 * (chunkIndex + 1) + index) },
}));

/** Logs the sync requests of `services`, and lets a test fail or delay them. Call it before the runtime starts. */
export function observeSyncRequests(services: NodeServices) {
  const sentMethodNames: string[] = [];
  const sendUnchanged: RequestInterceptor = (sendRequest) => sendRequest();
  let interceptor = sendUnchanged;
  services.syncApi = interceptRequests(services.syncApi, (sendRequest, request) => {
    sentMethodNames.push(request.methodName);
    return interceptor(sendRequest, request);
  });

  function interceptAll(nextInterceptor: RequestInterceptor) {
    interceptor = nextInterceptor;
  }

  /** Passes one call of `methodName` to `handleRequest`, after `skippedCallCount` calls that are left alone. */
  function interceptOnce(methodName: string, handleRequest: RequestInterceptor, skippedCallCount = 0) {
    let callIndex = 0;
    interceptAll((sendRequest, request) => {
      const isTarget = request.methodName === methodName && callIndex++ === skippedCallCount;
      return isTarget ? handleRequest(sendRequest, request) : sendRequest();
    });
  }

  return {
    sentMethodNames,
    interceptAll,
    interceptOnce,
    clearLog: () => void sentMethodNames.splice(0),
    stopIntercepting: () => interceptAll(sendUnchanged),
    failOnce: (methodName: string, error: Error, skippedCallCount = 0) =>
      interceptOnce(methodName, () => Promise.reject(error), skippedCallCount),
    /** Runs `action` while the next call of `methodName` is in flight. */
    runDuring: (methodName: string, action: () => unknown) =>
      interceptOnce(methodName, async (sendRequest) => {
        const response = await sendRequest();
        await action();
        return response;
      }),
  };
}

/** The steps of a sync test on one running phone. */
export function createSyncActions({ services, runtime }: { services: NodeServices; runtime: AppRuntime }) {
  const { accountSession, database, driveRepository, syncEngine, vehicleRepository } = runtime;
  const getOwnerId = () => accountSession.store.getState().user?.id ?? null;

  /** Waits for the run that the last action triggered, if any, without requesting one. */
  async function waitForSync() {
    await services.clock.advanceTime(0);
    if (!syncEngine.store.getState().isRunning) return;
    await new Promise<void>((resolve) =>
      syncEngine.store.subscribe(({ isRunning }) => isRunning || resolve()),
    );
  }

  return {
    waitForSync,
    syncNow: syncEngine.syncNow,
    async signIn(credentials = OWNER_CREDENTIALS) {
      await accountSession.signIn(credentials);
      await waitForSync();
    },
    /** Stores an ended drive of the signed-in account, as the recorder does. */
    storeDrive: ({ row, ...options }: Parameters<typeof storeDrive>[1] = {}) =>
      storeDrive(database, { chunks: THREE_CHUNKS, ...options, row: { owner_id: getOwnerId(), ...row } }),
    async storeVehicle(name = 'Silvia S15') {
      const vehicle = { id: randomUUID(), name, make: null, model: null, year: null };
      await vehicleRepository.createVehicle({
        ...vehicle,
        ownerId: getOwnerId(),
        createdAt: services.clock.getEpochMs(),
      });
      return vehicle.id;
    },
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
      runtime.driveDownloader.downloadDrive(await driveRepository.findDrive(driveId)),
    getServerSnapshot: () => accountSession.sendAuthenticated(services.syncApi.getSnapshot),
    readServerChunks: (driveId: string) =>
      accountSession.sendAuthenticated((token) =>
        services.syncApi.getChunks(token, driveId, { firstChunkIndex: 0, chunkCount: 30 }),
      ),
  };
}

/** Starts a signed-out phone without a screen. For a restart, pass the `sqlDatabase` and `secureStorage` of another. */
export async function startSyncPhone(
  server: ServerClients,
  { sqlDatabase, secureStorage }: Partial<Pick<NodeServices, 'sqlDatabase' | 'secureStorage'>> = {},
) {
  const services = createNodeServices({ sqlDatabase });
  services.secureStorage = secureStorage ?? services.secureStorage;
  services.authClient = interceptRequests(server.authClient, services.networkMonitor.sendIfOnline);
  services.syncApi = interceptRequests(server.syncApi, services.networkMonitor.sendIfOnline);
  const requests = observeSyncRequests(services);
  const app = await startTestRuntime({ services });
  const actions = createSyncActions(app);
  await actions.waitForSync();
  return { ...app, ...actions, requests };
}

export async function startSignedInPhone(server: ServerClients, credentials = OWNER_CREDENTIALS) {
  const phone = await startSyncPhone(server);
  await phone.signIn(credentials);
  phone.requests.clearLog();
  return phone;
}

/** Returns a fake server that has the two test accounts, and a phone on which the owner is signed in. */
export async function createSyncFixture() {
  const server = createFakeServer();
  server.createAccount(OWNER_CREDENTIALS);
  server.createAccount(OTHER_CREDENTIALS);
  return { server, phone: await startSignedInPhone(server) };
}

/** Like `createSyncFixture`, with one synced drive of one synced vehicle. */
export async function createSyncedDriveFixture() {
  const { server, phone } = await createSyncFixture();
  const vehicleId = await phone.storeVehicle();
  const driveId = await phone.storeDrive({ row: { vehicle_id: vehicleId } });
  await phone.waitForSync();
  phone.requests.clearLog();
  return { server, phone, vehicleId, driveId };
}
