/** Holds the latest reading of each channel, and guarantees that a stale or substituted one reads as null. */
import { CHANNEL_KEYS, EMPTY_VALUES, type ChannelKey, type TelemetryValues } from './channels';
import { getFaultedChannelKeys } from './faultFlags';
import type { Readings } from './readings';
import type { ReadingKey } from './wireChannels';

export const VALUE_TIMEOUT_MS = 3_000;
const STANDARD_BAROMETRIC_PRESSURE_KPA = 101.3;

/** Every `timeMs` is a monotonic timestamp. */
export interface ValueReader {
  /** Returns null when the reading is older than `VALUE_TIMEOUT_MS` at `timeMs` or its sensor has failed. */
  getValue: (channelKey: ChannelKey, timeMs: number) => number | null;
  getValues: (timeMs: number) => TelemetryValues;
}

interface LatestValues extends ValueReader {
  applyReadings: (readings: Readings, timeMs: number) => void;
  clearReadings: () => void;
}

export function createLatestValues(): LatestValues {
  let latestReadings: Readings = {};
  let readingTimesMs: Record<string, number> = {};
  let barometricPressureKpa = STANDARD_BAROMETRIC_PRESSURE_KPA;

  function getFreshReading(key: ReadingKey, timeMs: number): number | null {
    const ageMs = timeMs - (readingTimesMs[key] ?? -Infinity);
    return ageMs > VALUE_TIMEOUT_MS ? null : (latestReadings[key] ?? null);
  }

  function getBoost(timeMs: number): number | null {
    const manifoldPressureKpa = getFreshReading('manifoldPressure', timeMs);
    if (manifoldPressureKpa === null) return getFreshReading('boost', timeMs);
    return (manifoldPressureKpa - barometricPressureKpa) / 100;
  }

  function getValue(channelKey: ChannelKey, timeMs: number): number | null {
    const faultFlags = latestReadings.faultFlags ?? 0;
    if (faultFlags !== 0 && getFaultedChannelKeys(faultFlags).includes(channelKey)) return null;
    return channelKey === 'boost' ? getBoost(timeMs) : getFreshReading(channelKey, timeMs);
  }

  function getValues(timeMs: number): TelemetryValues {
    const values = { ...EMPTY_VALUES, faultFlags: getFreshReading('faultFlags', timeMs) };
    for (const channelKey of CHANNEL_KEYS) values[channelKey] = getValue(channelKey, timeMs);
    return values;
  }

  function applyReadings(readings: Readings, timeMs: number): void {
    // Stale flags must not mask a channel that is arriving again.
    latestReadings.faultFlags = getFreshReading('faultFlags', timeMs);
    Object.assign(latestReadings, readings);
    for (const key in readings) readingTimesMs[key] = timeMs;
    barometricPressureKpa = readings.barometricPressure ?? barometricPressureKpa;
  }

  function clearReadings(): void {
    latestReadings = {};
    readingTimesMs = {};
    barometricPressureKpa = STANDARD_BAROMETRIC_PRESSURE_KPA;
  }

  return { getValue, getValues, applyReadings, clearReadings };
}
