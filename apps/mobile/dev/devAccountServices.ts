import { Platform } from 'react-native';

import { createHttpApiClient } from '../src/adapters/http/httpApiClient';
import { createHttpAuthClient } from '../src/adapters/http/httpAuthClient';
import { createHttpSharingApi } from '../src/adapters/http/httpSharingApi';
import { createHttpSyncApi } from '../src/adapters/http/httpSyncApi';
import { createExpoSecureStorage } from '../src/adapters/storage/expoSecureStorage';
import type { SharingApi } from '../src/services/sharingApi';
import { createFakeAccountServices, type FakeAccountServices } from './fakes/fakeAccountServices';
import { createFakeSecureStorage } from './fakes/fakeSecureStorage';

/** Returns HTTP clients for `serverUrl` that obey the simulated offline switch, or without it the in-memory fakes. */
export function createDevAccountServices(
  serverUrl: string | undefined,
): FakeAccountServices & { sharingApi?: SharingApi } {
  const fakes = createFakeAccountServices();
  if (serverUrl === undefined) {
    fakes.fakeServer.createAccount({ email: 'owner@example.com', password: 'telemetry' });
    return fakes;
  }

  const apiClient = createHttpApiClient({
    serverUrl,
    fetch: (url, options) => fakes.networkMonitor.sendIfOnline(() => fetch(url, options)),
  });
  return {
    ...fakes,
    authClient: createHttpAuthClient(apiClient),
    sharingApi: createHttpSharingApi(apiClient),
    syncApi: createHttpSyncApi(apiClient),
    secureStorage: Platform.OS === 'web' ? createFakeSecureStorage(localStorage) : createExpoSecureStorage(),
  };
}
