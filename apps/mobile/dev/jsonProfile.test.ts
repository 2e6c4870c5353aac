import fc from 'fast-check';

import { JSON_PROFILE } from './jsonProfile';

const { decodeBytes } = JSON_PROFILE.createDecoder();
const decodeText = (text) => decodeBytes(Buffer.from(text));

it('decodes the channels that a frame holds, and no others', () => {
  expect(decodeText('{"rpm":3450,"oilTemp":98.5,"boost":0.82,"unknown":1}')).toStrictEqual({
    readings: { rpm: 3450, oilTemp: 98.5, boost: 0.82 },
    frameCount: 1,
    errorCount: 0,
  });
});

it('turns an out-of-range value into null and one error', () => {
  expect(decodeText('{"rpm":99000,"speed":74}')).toEqual({
    readings: { rpm: null, speed: 74 },
    frameCount: 1,
    errorCount: 1,
  });
});

it.each(['', '{"rpm":34', '{"rpm":"3450"}', '{}', '[]', 'null'])(
  'counts %j as an error and no frame',
  (text) => {
    expect(decodeText(text)).toEqual({ readings: {}, frameCount: 0, errorCount: 1 });
  },
);

it('never throws on arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(() => decodeBytes(bytes)).not.toThrow();
    }),
    { seed: 1 },
  );
});
