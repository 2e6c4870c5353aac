import * as v from 'valibot';

import { driveSummarySchema } from './driveSummary';

describe('a thumbnail', () => {
  const schema = driveSummarySchema.entries.routeThumbnail;

  it('accepts points on the edge of its square', () => {
    expect(v.is(schema, [[0, 100]])).toBe(true);
  });

  it.each([
    { name: 'null', input: null },
    { name: 'a point outside the square', input: [[0, 101]] },
    { name: 'a string coordinate', input: [['1', 2]] },
    { name: 'a third coordinate', input: [[1, 2, 3]] },
    { name: '65 points', input: new Array(65).fill([1, 2]) },
  ])('rejects $name', ({ input }) => {
    expect(v.is(schema, input)).toBe(false);
  });
});
