import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { SharingApi } from '../../src/services/sharingApi';
import { createSyncActions } from '../sync/syncActions';
import { OWNER_CREDENTIALS } from '../sync/syncData';
import { renderApp } from './renderApp';

/** Renders the real routes with the owner signed in. `responses` replaces those methods of the sharing service. */
export async function renderSharingApp(responses: Partial<SharingApi>, preferences = {}) {
  const app = await renderApp({
    url: '/vehicles',
    preferences,
    async prepare(startedApp) {
      Object.assign(startedApp.services.sharingApi, responses);
      startedApp.services.fakeServer.createAccount(OWNER_CREDENTIALS);
      await createSyncActions(startedApp).signIn();
    },
  });
  const syncActions = createSyncActions(app);

  /** Runs `storeRows`, waits for sync, and opens the route that `storeRows` returns. */
  async function openRoute(storeRows: (actions: typeof syncActions) => string | Promise<string>) {
    await act(async () => {
      const url = await storeRows(syncActions);
      await syncActions.waitForSync();
      router.push(url);
    });
    await app.advanceTime(0);
  }

  return { ...app, openRoute };
}
