import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { SAVE_FAILED_TOAST, useShowToast } from '../../ui/Toast';
import type { PreferenceValues } from './preferenceSchema';

export function usePreference<Key extends keyof PreferenceValues>(key: Key): PreferenceValues[Key] {
  return useStore(useRuntime().preferences.store, (values) => values[key]);
}

type SavePreferences = (
  changes: Partial<PreferenceValues>,
  onSaved?: () => void,
  onFailed?: () => void,
) => void;

/** Returns a function that saves `changes`, and shows a toast when the write fails. */
export function useSavePreferences(): SavePreferences {
  const { preferences } = useRuntime();
  const showToast = useShowToast();
  return (changes, onSaved, onFailed) => {
    preferences.updatePreferences(changes).then(onSaved, () => {
      showToast(SAVE_FAILED_TOAST);
      onFailed?.();
    });
  };
}
