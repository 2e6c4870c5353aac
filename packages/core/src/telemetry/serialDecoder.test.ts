import fc from 'fast-check';

import { encodeFrames } from '../../dev/frameEncoder';
import { createSerialDecoder } from './serialDecoder';
import { DEFAULT_FIRMWARE_SCALES } from './wireChannels';

const RPM_3450 = '01a30d7a2b';
const OIL_TEMP_121 = '16a3007932';
const STATUS_FRAME = '0855000000000158';

function decodeNotifications(notifications: Uint8Array[], scales = DEFAULT_FIRMWARE_SCALES) {
  const decoder = createSerialDecoder();
  const total = { readings: {}, frameCount: 0, errorCount: 0 };
  for (const bytes of notifications) {
    const result = decoder.decodeBytes(bytes, scales);
    Object.assign(total.readings, result.readings);
    total.frameCount += result.frameCount;
    total.errorCount += result.errorCount;
  }
  return total;
}

function decodeHex(hex: string) {
  return decodeNotifications([Buffer.from(hex, 'hex')]);
}

it.each([
  ['an unsigned 16-bit value', RPM_3450, { rpm: 3450 }],
  ['a negative coolant temperature as signed', '18a3fffab4', { coolantTemp: -6 }],
  ['a negative intake temperature as signed', '04a300f69d', { iat: -10 }],
  ['an 8-bit value without its high byte', '15a37f4279', { oilPress: 4.125 }],
  ['a raw oil temperature of 0 as no reading', '16a30000b9', { oilTemp: null }],
  ['a frame of an unknown channel as no value', 'fea30001a2', {}],
])('decodes %s', (_description, hex, readings) => {
  expect(decodeHex(hex)).toEqual({ readings, frameCount: 1, errorCount: 0 });
});

// Literal bytes, because `encodeFrames` reads the same table as the decoder and would repeat its mistakes.
it.each([
  ['16a300dc95', 'oilTemp', 220],
  ['15a300ffb7', 'oilPress', 15.9375],
  ['18a3ffd892', 'coolantTemp', -40],
  ['0ca30049f8', 'afr', 7.3],
  ['0ca300ffae', 'afr', 25.5],
  ['01a33a9876', 'rpm', 15_000],
  ['1ca307d096', 'speed', 500],
  ['04a3007f26', 'iat', 127],
  ['05a30103ac', 'battery', 7],
  ['03a300640a', 'tps', 100],
  ['02a30258ff', 'manifoldPressure', 600],
  ['1ba300c07e', 'lambda', 1.5],
  ['20a3009659', 'lambdaTarget', 1.5],
  ['06a300c36c', 'ignitionAngle', -30.5],
  ['0aa300ffac', 'knockLevel', 5],
  ['13a300ffb5', 'injectorDuty', 127.5],
  ['17a300c882', 'fuelPressure', 12.5],
  ['08a3057828', 'egt', 1_400],
  ['08a30000ab', 'egt', null],
  ['0da300ffaf', 'gear', -1],
  ['19a300ab67', 'ethanolContent', 85.5],
  ['0ea30032e3', 'barometricPressure', 50],
  ['ffa3408062', 'faultFlags', 0x4080],
])('decodes the frame %s as %s %s', (hex, key, value) => {
  expect(decodeHex(hex).readings).toEqual({ [key]: value });
});

it('turns an out-of-range value into null and counts an error', () => {
  expect(decodeNotifications([encodeFrames({ rpm: 15_001 })])).toEqual({
    readings: { rpm: null },
    frameCount: 1,
    errorCount: 1,
  });
});

it('counts one error for one run of skipped bytes', () => {
  expect(decodeHex(`${RPM_3450}ffeeddccbbaa99${OIL_TEMP_121}`)).toEqual({
    readings: { rpm: 3450, oilTemp: 121 },
    frameCount: 2,
    errorCount: 1,
  });
});

it('counts no error for bytes before the first valid frame', () => {
  expect(decodeHex(`0d7a2b${RPM_3450}`).errorCount).toBe(0);
});

it('ignores a status frame without an error', () => {
  expect(decodeHex(RPM_3450 + STATUS_FRAME + OIL_TEMP_121)).toMatchObject({ frameCount: 2, errorCount: 0 });
});

it('keeps the frame that follows a truncated frame with the value bytes 08 55', () => {
  expect(decodeHex(`a3085501${OIL_TEMP_121}`).readings).toEqual({ oilTemp: 121 });
});

it('applies the alternative firmware dividers', () => {
  const scales = { usesAlternativeTpsScale: true, usesAlternativeSpeedScale: true };

  expect(decodeNotifications([encodeFrames({ tps: 200, speed: 400 })], scales).readings).toEqual({
    tps: 100,
    speed: 100,
  });
});

it('decodes any fragmentation of a stream to the same result', () => {
  const segment = fc.oneof(
    fc.record({ rpm: fc.nat(16_000), coolantTemp: fc.integer({ min: -50, max: 230 }) }).map(encodeFrames),
    fc.constantFrom(Buffer.from(STATUS_FRAME, 'hex'), Buffer.from('0855', 'hex')),
    fc.uint8Array({ maxLength: 9 }),
  );

  fc.assert(
    fc.property(
      fc.array(segment, { minLength: 5, maxLength: 30 }),
      fc.array(fc.nat(120), { minLength: 10 }),
      (segments, splitOffsets) => {
        const stream = Buffer.concat(segments);
        const offsets = [0, ...splitOffsets].sort((left, right) => left - right);
        const fragments = offsets.map((offset, index) => stream.subarray(offset, offsets[index + 1]));

        expect(decodeNotifications(fragments)).toEqual(decodeNotifications([stream]));
      },
    ),
    { seed: 1, numRuns: 1_000 },
  );
});

it('buffers at most 7 bytes of arbitrary input', () => {
  const decoder = createSerialDecoder();
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0x08, 0x55, 0xa3));

  fc.assert(
    fc.property(fc.array(byte, { maxLength: 60, size: 'max' }), (bytes) => {
      decoder.decodeBytes(Uint8Array.from(bytes), DEFAULT_FIRMWARE_SCALES);

      expect(decoder.getBufferedByteCount()).toBeLessThanOrEqual(7);
    }),
    { seed: 2, numRuns: 5_000 },
  );
});
