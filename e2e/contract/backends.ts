/** The two implementations of `AuthClient` and `SyncApi` that every contract test runs against. */
import { createFakeAccountServices } from '../../apps/mobile/dev/fakes/fakeAccountServices';
import { createHttpApiClient } from '../../apps/mobile/src/adapters/http/httpApiClient';
import { createHttpAuthClient } from '../../apps/mobile/src/adapters/http/httpAuthClient';
import { createHttpSyncApi } from '../../apps/mobile/src/adapters/http/httpSyncApi';
import { startTestServer } from '../../apps/server/test/startTestServer';
import { generateEmail, TEST_PASSWORD } from '../../apps/server/test/testData';

function generateCredentials() {
  return { email: generateEmail(), password: TEST_PASSWORD };
}

async function startHttpBackend() {
  const server = await startTestServer({ LOG_LEVEL: 'silent' });
  const apiClient = createHttpApiClient({ serverUrl: server.url, fetch });
  return {
    authClient: createHttpAuthClient(apiClient),
    syncApi: createHttpSyncApi(apiClient),
    getCode: server.mailer.getLatestCode,
    async createAccount() {
      const credentials = generateCredentials();
      const { user, token } = await server.createAccount(credentials.email);
      return { credentials, user, token };
    },
    close: server.close,
  };
}

async function startFakeBackend() {
  const { authClient, syncApi, fakeServer } = createFakeAccountServices();
  return {
    authClient,
    syncApi,
    getCode: fakeServer.getCode,
    async createAccount() {
      const credentials = generateCredentials();
      return { credentials, ...fakeServer.createAccount(credentials) };
    },
    close: () => Promise.resolve(),
  };
}

type Backend = Awaited<ReturnType<typeof startHttpBackend>>;

/** Declares the tests of `declareTests` once per backend. `backend` is filled in before the first of them runs. */
export function describeEachBackend(subject: string, declareTests: (backend: Backend) => void) {
  describe.each([
    ['the real server', startHttpBackend],
    ['the fakes', startFakeBackend],
  ])(`${subject} with %s`, (_name, startBackend) => {
    const backend = {} as Backend;
    beforeAll(async () => {
      Object.assign(backend, await startBackend());
    });
    afterAll(() => backend.close());
    declareTests(backend);
  });
}
