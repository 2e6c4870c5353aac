import { startTestServer, type TestServer } from './startTestServer';
import { WEB_FIXTURE_DIRECTORY } from './webFixtureDirectory';

/** Runs one server for all tests of a file. The returned object is filled in before the first test. */
export function setUpTestServer(environment: Record<string, string> = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ WEB_DIRECTORY: WEB_FIXTURE_DIRECTORY, ...environment }));
  });
  afterAll(() => server.close());
  return server;
}
