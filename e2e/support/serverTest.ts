import { startTestServer, type TestServer } from '../../apps/server/test/startTestServer';
import type { TestAccount } from '../../apps/server/test/testAccount';
import { baseTest } from './baseTest';

/** `.invalid` never resolves. webTest answers these requests inside the browser. */
export const MAP_TILE_ORIGIN = 'https://tiles.invalid';

interface ServerFixtures {
  serverEnvironment: Record<string, string>;
  server: TestServer;
  owner: TestAccount;
  mechanic: TestAccount;
}

export const serverTest = baseTest.extend<ServerFixtures>({
  serverEnvironment: [{ MAP_TILE_URL: `${MAP_TILE_ORIGIN}/{z}/{x}/{y}.png` }, { option: true }],

  /** The real server with the built web dashboard, on a database of its own. */
  server: async ({ serverEnvironment }, provideFixture) => {
    const server = await startTestServer(serverEnvironment);
    await provideFixture(server);
    await server.close();
  },

  owner: async ({ server }, provideFixture) => {
    await provideFixture(await server.createAccount('owner@example.com'));
  },

  mechanic: async ({ server }, provideFixture) => {
    await provideFixture(await server.createAccount('mechanic@example.com'));
  },
});
