import { describeChecks } from './describeChecks';

const interval = { startMs: 0, endMs: 1000, focusMs: 0 };
const overview = {
  minMax: { rpm: { extremes: [900, 950], gapBucketIndexes: [] } },
  highlights: [],
  omittedHighlightCount: 0,
  skippedChecks: [],
};

describe('describeChecks', () => {
  it('does not count a data gap as a problem', () => {
    expect(describeChecks({ ...overview, highlights: [{ kind: 'dataGap', ...interval }] })).toEqual({
      noProblemsText: 'No problems found',
      skippedChecksText: null,
      omittedText: null,
    });
  });

  it('counts a fault as a problem', () => {
    const fault = { kind: 'fault', ...interval, bitIndex: 7, occurrenceCount: 1, rpm: null } as const;

    expect(describeChecks({ ...overview, highlights: [fault] }).noProblemsText).toBeNull();
  });

  it('names the skipped checks', () => {
    const { skippedChecksText } = describeChecks({
      ...overview,
      skippedChecks: ['oilTemp', 'boost', 'oilPressureDip'],
    });

    expect(skippedChecksText).toBe(
      'Not checked, for lack of a sensor: oil temperature, overboost and oil pressure dips.',
    );
  });

  it('does not call a drive without engine data free of problems', () => {
    expect(describeChecks({ ...overview, minMax: {} }).noProblemsText).toBeNull();
  });

  it('gives the number of omitted highlights', () => {
    expect(describeChecks({ ...overview, omittedHighlightCount: 12 }).omittedText).toBe(
      '12 smaller highlights not listed.',
    );
  });
});
