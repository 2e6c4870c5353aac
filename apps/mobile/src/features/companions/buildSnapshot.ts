import type { AlertChannelKey } from '@engine-telemetry/core/alerts/alertEvent';
import { ALERT_RULES } from '@engine-telemetry/core/alerts/alertRules';
import { CHANNELS } from '@engine-telemetry/core/telemetry/channels';
import {
  formatChannelValue,
  getUnitSuffix,
  type UnitPreferences,
} from '@engine-telemetry/core/telemetry/units';

import {
  COMPANION_CHANNEL_KEYS,
  type CompanionChannelKey,
  type CompanionSnapshot,
  type CompanionValue,
  type CompanionValues,
} from '../../services/companionDisplay';
import type { Gauge } from '../telemetry/liveGauges';
import type { LastConnection } from './lastConnectionSchema';

export const DEFAULT_TITLE = 'Engine Telemetry';

/** Longer than a fuel or pit stop, because a Live Activity that has ended cannot restart in the background. */
const AWAY_TIMEOUT_MS = 30 * 60_000;

type GaugeReading = Pick<Gauge, 'value' | 'state'>;

const EMPTY_GAUGE: GaugeReading = { value: null, state: 'normal' };

interface SnapshotInput extends Pick<
  CompanionSnapshot,
  'capturedAt' | 'recentSignalIds' | 'recordingStartedAt'
> {
  isLive: boolean;
  hasRememberedInterface: boolean;
  vehicleName: string | null;
  units: UnitPreferences;
  gauges: Record<CompanionChannelKey, GaugeReading>;
  /** Newest first. */
  alertChannelKeys: AlertChannelKey[];
  lastConnection: (LastConnection & { isOngoing: boolean }) | null;
}

function formatValue(
  key: CompanionChannelKey,
  { value, state }: GaugeReading,
  units: UnitPreferences,
): CompanionValue {
  const label = CHANNELS[key].shortLabel;
  if (state === 'sensorFault') return { label, text: 'Fault', unit: '', state };
  return {
    label,
    text: formatChannelValue(key, value, units),
    unit: getUnitSuffix(key, units),
    state: value === null ? 'absent' : state,
  };
}

function formatValues(
  getGauge: (key: CompanionChannelKey) => GaugeReading,
  units: UnitPreferences,
): CompanionValues {
  const entries = COMPANION_CHANNEL_KEYS.map((key) => [key, formatValue(key, getGauge(key), units)]);
  return Object.fromEntries(entries) as CompanionValues;
}

function formatAlerts([newestKey, ...olderKeys]: AlertChannelKey[]): string | null {
  if (newestKey === undefined) return null;
  const { headline } = ALERT_RULES[newestKey];
  return olderKeys.length === 0 ? headline : `${headline} +${olderKeys.length}`;
}

function getStatus(input: SnapshotInput): CompanionSnapshot['status'] {
  if (input.isLive) return 'live';
  const silenceDurationMs = input.capturedAt - (input.lastConnection?.readAt ?? -Infinity);
  return input.hasRememberedInterface && silenceDurationMs < AWAY_TIMEOUT_MS ? 'lost' : 'away';
}

export function buildSnapshot(input: SnapshotInput): CompanionSnapshot {
  const { isLive, gauges, units, lastConnection } = input;
  const values = formatValues((key) => (isLive ? gauges[key] : EMPTY_GAUGE), units);
  const alertChannelKeys = isLive ? input.alertChannelKeys : [];
  return {
    capturedAt: input.capturedAt,
    status: getStatus(input),
    title: input.vehicleName ?? DEFAULT_TITLE,
    values,
    alertText: formatAlerts(alertChannelKeys),
    otherAlertText: formatAlerts(alertChannelKeys.filter((key) => !(key in values))),
    recentSignalIds: input.recentSignalIds,
    recordingStartedAt: input.recordingStartedAt,
    lastConnection: lastConnection && {
      readAt: lastConnection.readAt,
      isOngoing: lastConnection.isOngoing,
      values: formatValues((key) => ({ value: lastConnection.values[key] ?? null, state: 'normal' }), units),
    },
  };
}
