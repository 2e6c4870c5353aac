import { act } from '@testing-library/react-native';

import { createNodeServices } from '../../dev/nodeServices';
import { createSyncActions } from '../sync/syncActions';
import { OWNER_CREDENTIALS } from '../sync/syncData';
import type { SyncPhone } from '../sync/syncPhone';
import { observeSyncRequests } from '../sync/syncRequests';
import { renderApp } from './renderApp';

interface SyncAppOptions {
  url: string;
  isSignedIn?: boolean;
  prepare?: (phone: SyncPhone) => unknown;
}

/** Renders the real routes against a fake server that has the owner's account. `prepare(phone)` runs first. */
export async function renderSyncApp({ url, isSignedIn = true, prepare }: SyncAppOptions) {
  const services = createNodeServices();
  services.fakeServer.createAccount(OWNER_CREDENTIALS);
  const requests = observeSyncRequests(services);

  const app = await renderApp({
    url,
    services,
    async prepare(startedApp) {
      const phone = { ...startedApp, ...createSyncActions(startedApp), requests };
      if (isSignedIn) await phone.signIn();
      await prepare?.(phone);
      await services.clock.advanceTime(0);
    },
  });

  /** Runs `action`, then lets the work that it started finish and render. */
  async function runAction(action: () => unknown) {
    await act(async () => void (await action()));
    await app.advanceTime(0);
  }

  return {
    ...app,
    ...createSyncActions(app),
    requests,
    runAction,
    setOnline: (isOnline: boolean) => runAction(() => services.networkMonitor.setOnline(isOnline)),
  };
}
