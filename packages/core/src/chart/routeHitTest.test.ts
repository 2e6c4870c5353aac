import { findNearestRouteSample } from './routeHitTest';

const firstLap = [
  { sampleIndex: 0, lat: 0, lon: 0, speed: 50 },
  { sampleIndex: 100, lat: 0, lon: 0.01, speed: 50 },
];
const route = [firstLap, [{ sampleIndex: 500, lat: 0, lon: 0.05, speed: 50 }]];

describe('findNearestRouteSample', () => {
  it.each([
    { name: 'between two points', lon: 0.0025, sampleIndex: 25 },
    { name: 'before the start', lon: -1, sampleIndex: 0 },
    { name: 'in a break of the route', lon: 0.02, sampleIndex: 100 },
    { name: 'near an isolated fix', lon: 0.04, sampleIndex: 500 },
  ])('selects sample $sampleIndex for a tap $name', ({ lon, sampleIndex }) => {
    expect(findNearestRouteSample(route, { lat: 0.001, lon })?.sampleIndex).toBe(sampleIndex);
  });

  it('stays in the lap of the cursor when another lap is 5 m nearer', () => {
    const secondLap = firstLap.map((point) => ({
      ...point,
      sampleIndex: point.sampleIndex + 900,
      lat: -0.000045,
    }));

    expect(findNearestRouteSample([firstLap, secondLap], { lat: 0.001, lon: 0.005 }, 1000)?.sampleIndex).toBe(
      950,
    );
  });

  it('returns null for an empty route', () => {
    expect(findNearestRouteSample([], { lat: 0, lon: 0 })).toBeNull();
  });
});
