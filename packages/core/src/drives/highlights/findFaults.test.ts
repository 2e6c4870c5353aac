import { repeatValue, toDriveSamples } from '../../../test/sampleColumns';
import { findFaults } from './findFaults';

const KNOCK_FLAG = 1 << 7;
const COOLANT_SENSOR_FLAG = 1;

describe('findFaults', () => {
  it('reports the bit, the interval and the RPM at the start', () => {
    const samples = toDriveSamples({ faultFlags: [0, KNOCK_FLAG, KNOCK_FLAG], rpm: [4000, 5100, 5200] });

    expect(findFaults(samples)).toEqual([
      { kind: 'fault', bitIndex: 7, startMs: 100, endMs: 300, focusMs: 100, occurrenceCount: 1, rpm: 5100 },
    ]);
  });

  it('merges a repeat after 5 s', () => {
    const samples = toDriveSamples({ faultFlags: [KNOCK_FLAG, ...repeatValue(0, 50), KNOCK_FLAG] });

    expect(findFaults(samples)).toMatchObject([{ startMs: 0, endMs: 5200, occurrenceCount: 2 }]);
  });

  it('keeps a repeat after more than 5 s apart', () => {
    const samples = toDriveSamples({ faultFlags: [KNOCK_FLAG, ...repeatValue(0, 51), KNOCK_FLAG] });

    expect(findFaults(samples)).toHaveLength(2);
  });

  it('counts one occurrence while another flag comes and goes', () => {
    const samples = toDriveSamples({
      faultFlags: [KNOCK_FLAG, KNOCK_FLAG | COOLANT_SENSOR_FLAG, KNOCK_FLAG],
    });

    expect(findFaults(samples)).toMatchObject([
      { bitIndex: 0, occurrenceCount: 1 },
      { bitIndex: 7, occurrenceCount: 1 },
    ]);
  });

  it('finds nothing in a data gap or in the bit that has no name', () => {
    expect(findFaults(toDriveSamples({ faultFlags: [0, null, null, 1 << 15] }))).toEqual([]);
  });
});
