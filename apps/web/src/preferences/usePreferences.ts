import {
  METRIC_UNITS,
  unitPreferencesSchema,
  type UnitPreferences,
} from '@engine-telemetry/core/telemetry/units';
import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const preferencesSchema = v.object({
  appearance: v.picklist(['dark', 'light', 'system']),
  units: unitPreferencesSchema,
});

type Preferences = v.InferOutput<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = { appearance: 'dark', units: METRIC_UNITS };

/** The viewer's display settings. They are stored in the browser, because a link viewer has no account. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    merge: (stored, current) => (v.is(preferencesSchema, stored) ? stored : current),
  }),
);

export function useUnits(): UnitPreferences {
  return usePreferences((preferences) => preferences.units);
}
