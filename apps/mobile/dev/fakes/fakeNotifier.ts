import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertNotification, Notifier } from '../../src/services/notifier';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakeNotifier extends Notifier, FakePermission {
  /** The notifications that the user would have seen. */
  store: StoreApi<{ notifications: AlertNotification[] }>;
}

export function createFakeNotifier(): FakeNotifier {
  const permission = createFakePermission();
  const store = createStore<{ notifications: AlertNotification[] }>(() => ({ notifications: [] }));
  return {
    ...permission,
    store,
    async showNotification(notification) {
      if ((await permission.getPermissionStatus()) !== 'granted') return;
      store.setState(({ notifications }) => ({ notifications: [...notifications, notification] }));
    },
  };
}
