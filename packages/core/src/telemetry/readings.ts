import { CHANNELS, type ValueRange } from './channels';
import type { FirmwareScales, ReadingKey } from './wireChannels';

/** A partial sample. An absent key was not sent; null is an absent sensor or an out-of-range value. */
export type Readings = Partial<Record<ReadingKey, number | null>>;

/** What one Bluetooth notification decoded to. */
export interface DecodeResult {
  readings: Readings;
  /** Valid frames, including those of channels outside the catalogue. */
  frameCount: number;
  errorCount: number;
}

/** Decodes the notifications of one connection, in order. Never throws. */
export interface FrameDecoder {
  decodeBytes: (bytes: Uint8Array, scales: FirmwareScales) => DecodeResult;
}

const BAROMETRIC_PRESSURE_RANGE_KPA: ValueRange = { min: 50, max: 120 };
const FAULT_FLAGS_RANGE: ValueRange = { min: 0, max: 0xffff };

function getValidRange(key: ReadingKey): ValueRange {
  if (key === 'barometricPressure') return BAROMETRIC_PRESSURE_RANGE_KPA;
  return key === 'faultFlags' ? FAULT_FLAGS_RANGE : CHANNELS[key].validRange;
}

/** Adds `value` to `result`. A value outside the valid range of `key` becomes null and counts as an error. */
export function addReading(result: DecodeResult, key: ReadingKey, value: number | null): void {
  const { min, max } = getValidRange(key);
  const isValid = value === null || (value >= min && value <= max);
  result.readings[key] = isValid ? value : null;
  if (!isValid) result.errorCount += 1;
}
