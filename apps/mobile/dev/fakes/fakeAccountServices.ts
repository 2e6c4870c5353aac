import type { AuthClient } from '../../src/services/authClient';
import type { SecureStorage } from '../../src/services/secureStorage';
import type { SyncApi } from '../../src/services/syncApi';
import { createFakeAuthServer, type FakeAuthServer } from './fakeAuthServer';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeSyncApi } from './fakeSyncApi';
import { interceptRequests } from './interceptRequests';

/** An in-memory stand-in for the server. The suite in e2e/contract runs against both. */
export interface FakeServer extends FakeAuthServer {
  syncApi: SyncApi;
}

export interface FakeAccountServices {
  fakeServer: FakeServer;
  authClient: AuthClient;
  networkMonitor: FakeNetworkMonitor;
  secureStorage: SecureStorage;
  syncApi: SyncApi;
}

export function createFakeServer(): FakeServer {
  const authServer = createFakeAuthServer();
  return { ...authServer, syncApi: createFakeSyncApi(authServer) };
}

/** Creates one phone's account services. Several phones can share a `fakeServer`. */
export function createFakeAccountServices(fakeServer = createFakeServer()): FakeAccountServices {
  const networkMonitor = createFakeNetworkMonitor();
  return {
    fakeServer,
    authClient: interceptRequests(fakeServer.authClient, networkMonitor.sendIfOnline),
    networkMonitor,
    secureStorage: createFakeSecureStorage(),
    syncApi: interceptRequests(fakeServer.syncApi, networkMonitor.sendIfOnline),
  };
}
