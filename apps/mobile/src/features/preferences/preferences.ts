import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PreferenceRepository } from '../../database/preferenceRepository';
import { preferenceSchema, type PreferenceValues } from './preferenceSchema';

export interface Preferences {
  store: StoreApi<PreferenceValues>;
  /** Writes `changes` and then applies them, so `store` never holds a value that a restart would lose. */
  updatePreferences: (changes: Partial<PreferenceValues>) => Promise<void>;
}

export async function loadPreferences(repository: PreferenceRepository): Promise<Preferences> {
  const storedValues = v.parse(preferenceSchema, await repository.readPreferences());
  const store = createStore<PreferenceValues>(() => storedValues);
  return {
    store,
    async updatePreferences(changes) {
      await repository.writePreferences(changes);
      store.setState(changes);
    },
  };
}
