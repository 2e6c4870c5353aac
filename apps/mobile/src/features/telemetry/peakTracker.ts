import type { ChannelKey, ChannelValues } from '@engine-telemetry/core/telemetry/channels';

const MAX_PEAK_CHANNEL_KEYS: readonly ChannelKey[] = [
  'oilTemp',
  'coolantTemp',
  'boost',
  'rpm',
  'speed',
  'iat',
  'manifoldPressure',
  'knockLevel',
  'injectorDuty',
  'egt',
];
export const MIN_PEAK_CHANNEL_KEYS: readonly ChannelKey[] = ['oilPress', 'battery', 'fuelPressure'];

/** Minimums count only once the engine has settled; cranking and key-off would otherwise set them all. */
const MIN_RUNNING_RPM = 600;
const SETTLING_DURATION_MS = 3_000;

interface PeakTracker {
  addValues: (values: ChannelValues, timeMs: number) => void;
  getPeak: (channelKey: ChannelKey) => number | null;
}

export function createPeakTracker(): PeakTracker {
  const peaks: Partial<Record<ChannelKey, number>> = {};
  let engineStartTimeMs: number | null = null;

  function updatePeaks(
    channelKeys: readonly ChannelKey[],
    values: ChannelValues,
    selectPeak: typeof Math.max,
  ): void {
    for (const channelKey of channelKeys) {
      const value = values[channelKey];
      if (value !== null) peaks[channelKey] = selectPeak(peaks[channelKey] ?? value, value);
    }
  }

  return {
    getPeak: (channelKey) => peaks[channelKey] ?? null,
    addValues(values, timeMs) {
      engineStartTimeMs = (values.rpm ?? 0) >= MIN_RUNNING_RPM ? (engineStartTimeMs ?? timeMs) : null;
      updatePeaks(MAX_PEAK_CHANNEL_KEYS, values, Math.max);
      if (engineStartTimeMs !== null && timeMs - engineStartTimeMs >= SETTLING_DURATION_MS) {
        updatePeaks(MIN_PEAK_CHANNEL_KEYS, values, Math.min);
      }
    },
  };
}
