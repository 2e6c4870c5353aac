import type { TestServer } from '../../../apps/server/test/startTestServer';
import type { TestAccount } from '../../../apps/server/test/testAccount';
import { TEST_PASSWORD } from '../../../apps/server/test/testData';
import type { Phone } from './phoneTest';

/** Starts the app against `server`, signs in without the form and waits for the first sync. */
export async function launchSignedInPhone(phone: Phone, server: TestServer, { user }: TestAccount) {
  await phone.launchApp({ serverUrl: server.url });
  await phone.runInApp(
    async ({ runtime }, credentials) => {
      await runtime.accountSession.signIn(credentials);
      await runtime.syncEngine.syncNow();
    },
    { email: user.email, password: TEST_PASSWORD },
  );
}
