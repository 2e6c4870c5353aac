import { clampValue } from '../src/format/numbers';
import { FRAME_MARKER } from '../src/telemetry/serialDecoder';
import { WIRE_CHANNELS, type WireChannel, type WireKey } from '../src/telemetry/wireChannels';

/** Physical values by wire key, in the catalogue's units. */
export type WireValues = Partial<Record<WireKey, number>>;

const RAW_RANGES: Record<WireChannel['type'], [min: number, max: number]> = {
  u8: [0, 255],
  s8: [-128, 127],
  u16: [0, 65_535],
  s16: [-32_768, 32_767],
};

function encodeFrame({ id, type, divider }: WireChannel, value: number): number[] {
  const rawValue = clampValue(Math.round(value * divider), ...RAW_RANGES[type]);
  const highByte = type === 'u16' || type === 's16' ? (rawValue >> 8) & 0xff : 0;
  const lowByte = rawValue & 0xff;
  return [id, FRAME_MARKER, highByte, lowByte, (id + FRAME_MARKER + highByte + lowByte) % 256];
}

/** Returns one serial frame per key of `values`. A value saturates at the limits of its wire type. */
export function encodeFrames(values: WireValues): Uint8Array {
  const bytes: number[] = [];
  for (const wireChannel of WIRE_CHANNELS) {
    const value = values[wireChannel.key];
    if (value !== undefined) bytes.push(...encodeFrame(wireChannel, value));
  }
  return new Uint8Array(bytes);
}
