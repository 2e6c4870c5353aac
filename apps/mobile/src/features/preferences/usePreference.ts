import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { SAVE_FAILED_TOAST, useShowToast } from '../../ui/Toast';
import type { PreferenceValues } from './preferenceSchema';

export function usePreference<Key extends keyof PreferenceValues>(key: Key): PreferenceValues[Key] {
  return useStore(useRuntime().preferences.store, (values) => values[key]);
}

/** Returns a function that saves `changes`, then calls `onSaved`, and shows a toast when the write fails. */
export function useSavePreferences(): (changes: Partial<PreferenceValues>, onSaved?: () => void) => void {
  const { preferences } = useRuntime();
  const showToast = useShowToast();
  return (changes, onSaved) => {
    preferences.updatePreferences(changes).then(onSaved, () => showToast(SAVE_FAILED_TOAST));
  };
}
