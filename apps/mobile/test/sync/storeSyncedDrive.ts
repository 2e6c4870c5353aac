import type { TestApp } from '../runtime/startTestRuntime';
import { createSyncActions } from './syncActions';
import { OWNER_CREDENTIALS } from './syncData';

/** Signs the owner in, stores a drive and uploads it. It can be `renderApp`'s `prepare`. */
export async function storeSyncedDrive(app: TestApp) {
  const { signIn, storeDrive, waitForSync } = createSyncActions(app);
  app.services.fakeServer.createAccount(OWNER_CREDENTIALS);
  await signIn();
  const driveId = await storeDrive();
  await waitForSync();
  return driveId;
}
