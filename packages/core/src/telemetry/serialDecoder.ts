/**
 * Decodes the ECU's serial stream. Its frames hold a channel id, `FRAME_MARKER`, a big-endian value and a checksum.
 * The result does not depend on how the stream is split into notifications, and at most 7 bytes are buffered.
 */
import { addReading, type DecodeResult, type FrameDecoder } from './readings';
import { getDivider, WIRE_CHANNELS, type FirmwareScales, type WireChannel } from './wireChannels';

export const FRAME_LENGTH = 5;
export const FRAME_MARKER = 0xa3;
const STATUS_FRAME_LENGTH = 8;
const STATUS_FRAME_HEADER = 0x0855;

const WIRE_CHANNELS_BY_ID = new Map(WIRE_CHANNELS.map((wireChannel) => [wireChannel.id, wireChannel]));

interface SerialDecoder extends FrameDecoder {
  getBufferedByteCount: () => number;
}

/** The last byte of a frame is the sum of its other bytes modulo 256. */
function hasValidChecksum(stream: DataView, offset: number, frameLength: number): boolean {
  const checksumOffset = offset + frameLength - 1;
  let sum = 0;
  for (let index = offset; index < checksumOffset; index += 1) sum += stream.getUint8(index);
  return sum % 256 === stream.getUint8(checksumOffset);
}

function readRawValue(stream: DataView, offset: number, type: WireChannel['type']): number {
  switch (type) {
    case 'u8':
      return stream.getUint8(offset + 3);
    case 's8':
      return stream.getInt8(offset + 3);
    case 'u16':
      return stream.getUint16(offset + 2);
    case 's16':
      return stream.getInt16(offset + 2);
  }
}

function addFrame(result: DecodeResult, stream: DataView, offset: number, scales: FirmwareScales): void {
  result.frameCount += 1;
  const wireChannel = WIRE_CHANNELS_BY_ID.get(stream.getUint8(offset));
  if (wireChannel === undefined) return;
  const rawValue = readRawValue(stream, offset, wireChannel.type);
  const isNoReading = rawValue === 0 && wireChannel.isZeroNoReading;
  addReading(result, wireChannel.key, isNoReading ? null : rawValue / getDivider(wireChannel, scales));
}

export function createSerialDecoder(): SerialDecoder {
  let bufferedBytes = new Uint8Array(0);
  // False before the first valid frame and inside a run of skipped bytes, so that each run counts once.
  let isSynchronized = false;

  function decodeBytes(notificationBytes: Uint8Array, scales: FirmwareScales): DecodeResult {
    const bytes = new Uint8Array(bufferedBytes.length + notificationBytes.length);
    bytes.set(bufferedBytes);
    bytes.set(notificationBytes, bufferedBytes.length);
    const stream = new DataView(bytes.buffer);
    const result: DecodeResult = { readings: {}, frameCount: 0, errorCount: 0 };

    let offset = 0;
    while (bytes.length - offset >= FRAME_LENGTH) {
      if (bytes[offset + 1] === FRAME_MARKER && hasValidChecksum(stream, offset, FRAME_LENGTH)) {
        addFrame(result, stream, offset, scales);
        isSynchronized = true;
        offset += FRAME_LENGTH;
        continue;
      }
      if (stream.getUint16(offset) === STATUS_FRAME_HEADER) {
        if (bytes.length - offset < STATUS_FRAME_LENGTH) break;
        // During resynchronization, `08 55` can also be the value bytes of a damaged frame (2133 rpm).
        if (isSynchronized || hasValidChecksum(stream, offset, STATUS_FRAME_LENGTH)) {
          offset += STATUS_FRAME_LENGTH;
          continue;
        }
      }
      if (isSynchronized) result.errorCount += 1;
      isSynchronized = false;
      offset += 1;
    }
    bufferedBytes = bytes.subarray(offset);
    return result;
  }

  return { decodeBytes, getBufferedByteCount: () => bufferedBytes.length };
}
