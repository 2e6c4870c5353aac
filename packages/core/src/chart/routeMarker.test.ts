import { repeatValue, toDriveSamples } from '../../test/sampleColumns';
import { getMarkerCoordinate } from './routeMarker';

/** Has a fix at sample 1 and another `gapSampleCount` samples later. */
function createSamples(gapSampleCount: number) {
  const gap = repeatValue(null, gapSampleCount - 1);
  return toDriveSamples({ lat: [null, 50, ...gap, 53, null], lon: [null, 8, ...gap, 2, null] });
}

describe('getMarkerCoordinate', () => {
  it('interpolates between fixes 3 s apart', () => {
    expect(getMarkerCoordinate(createSamples(30), 11)).toEqual({ lat: 51, lon: 6 });
  });

  it('hides the marker between fixes more than 3 s apart', () => {
    expect(getMarkerCoordinate(createSamples(31), 11)).toBeNull();
  });

  it('shows an isolated fix at its own sample', () => {
    expect(getMarkerCoordinate(createSamples(31), 1)).toEqual({ lat: 50, lon: 8 });
  });

  it.each([0, 12])('hides the marker at sample %i, outside the route', (sampleIndex) => {
    expect(getMarkerCoordinate(createSamples(10), sampleIndex)).toBeNull();
  });
});
