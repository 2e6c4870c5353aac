import { createFakeServer } from '../../dev/fakes/fakeAccountServices';
import { interceptRequests } from '../../dev/fakes/interceptRequests';
import { createNodeServices, type NodeServices } from '../../dev/nodeServices';
import type { Services } from '../../src/services/services';
import { startTestRuntime } from '../runtime/startTestRuntime';
import { createSyncActions } from './syncActions';
import { OTHER_CREDENTIALS, OWNER_CREDENTIALS } from './syncData';
import { observeSyncRequests } from './syncRequests';

type ServerClients = Pick<Services, 'authClient' | 'syncApi'>;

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

export type SyncPhone = Awaited<ReturnType<typeof startSyncPhone>>;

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
