import { alertSettingsSchema, DEFAULT_ALERT_SETTINGS } from '@engine-telemetry/core/alerts/alertSettings';
import { CHANNEL_KEYS, type ChannelKey } from '@engine-telemetry/core/telemetry/channels';
import { METRIC_UNITS, unitPreferencesSchema } from '@engine-telemetry/core/telemetry/units';
import * as v from 'valibot';

import { lastConnectionSchema } from '../companions/lastConnectionSchema';

export const MAX_TILE_COUNT = 10;

const DEFAULT_TILE_ORDER: ChannelKey[] = [
  'rpm',
  'boost',
  'oilTemp',
  'oilPress',
  'coolantTemp',
  'afr',
  'speed',
  'iat',
];

const accountSchema = v.object({ id: v.string(), email: v.string() });

/** Each preference falls back to its default on its own, so one missing or invalid value resets no other. */
export const preferenceSchema = v.object({
  safetyAcknowledged: v.fallback(v.boolean(), false),
  /** True once the user has paired an interface or chosen "Not now". */
  hasCompletedSetup: v.fallback(v.boolean(), false),
  tileOrder: v.fallback(
    v.pipe(v.array(v.picklist(CHANNEL_KEYS)), v.nonEmpty(), v.maxLength(MAX_TILE_COUNT)),
    DEFAULT_TILE_ORDER,
  ),
  units: v.fallback(unitPreferencesSchema, METRIC_UNITS),
  appearance: v.fallback(v.picklist(['dark', 'light', 'system']), 'dark'),
  alertSettings: v.fallback(alertSettingsSchema, DEFAULT_ALERT_SETTINGS),
  alarmToneEnabled: v.fallback(v.boolean(), true),
  automaticRecordingEnabled: v.fallback(v.boolean(), false),
  gpsEnabled: v.fallback(v.boolean(), false),
  /** The signed-in user, who owns each new vehicle and drive. The session token is in secure storage. */
  account: v.fallback(v.nullable(accountSchema), null),
  /** The accounts that may own rows on this phone, signed out or not. */
  knownAccounts: v.fallback(v.array(accountSchema), []),
  syncEnabled: v.fallback(v.boolean(), true),
  lastSyncAt: v.fallback(v.nullable(v.number()), null),
  lastConnection: v.fallback(v.nullable(lastConnectionSchema), null),
  monitoringEnabled: v.fallback(v.boolean(), true),
});

export type PreferenceValues = v.InferOutput<typeof preferenceSchema>;
