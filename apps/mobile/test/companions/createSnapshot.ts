import { METRIC_UNITS } from '@engine-telemetry/core/telemetry/units';

import { buildSnapshot } from '../../src/features/companions/buildSnapshot';

export const CAPTURED_AT = Date.parse('2027-01-08T14:45:00Z');

export const LAST_CONNECTION = {
  readAt: Date.parse('2027-01-08T14:44:00Z'),
  isOngoing: false,
  values: { oilTemp: 96, coolantTemp: 88, boost: 0.02, rpm: 850 },
};

export const OIL_ALERT = {
  alertChannelKeys: ['oilTemp'],
  gauges: { oilTemp: { value: 122, state: 'alert' } },
};

type SnapshotInput = Parameters<typeof buildSnapshot>[0];
type SnapshotOverrides = Partial<Omit<SnapshotInput, 'gauges'>> & {
  gauges?: Partial<SnapshotInput['gauges']>;
};

/** Builds the snapshot of a Silvia under boost. The argument overrides the input of `buildSnapshot`. */
export function createSnapshot({ gauges = {}, ...overrides }: SnapshotOverrides = {}) {
  return buildSnapshot({
    capturedAt: CAPTURED_AT,
    isLive: true,
    hasRememberedInterface: true,
    vehicleName: 'Silvia S15',
    units: METRIC_UNITS,
    gauges: {
      oilTemp: { value: 104.4, state: 'normal' },
      coolantTemp: { value: 94, state: 'normal' },
      oilPress: { value: 4.62, state: 'normal' },
      boost: { value: 1.24, state: 'normal' },
      afr: { value: 11.6, state: 'normal' },
      rpm: { value: 5840, state: 'normal' },
      ...gauges,
    },
    alertChannelKeys: [],
    recentSignalIds: [],
    recordingStartedAt: null,
    lastConnection: LAST_CONNECTION,
    ...overrides,
  });
}
