import { createRouteProjection } from './routeProjection';

const viewport = { width: 300, height: 120, padding: 10 };
const southWest = { sampleIndex: 0, lat: 59.995, lon: 10, speed: 0 };
const northEast = { sampleIndex: 10, lat: 60.005, lon: 10.02, speed: 0 };

describe('createRouteProjection', () => {
  it('draws a square at 60° north as a centred square with north up', () => {
    const { toPoint } = createRouteProjection([[southWest, northEast]], viewport);

    expect([toPoint(southWest), toPoint(northEast)]).toEqual([
      { x: expect.closeTo(100), y: expect.closeTo(110) },
      { x: expect.closeTo(200), y: expect.closeTo(10) },
    ]);
  });

  it('converts a point back to its coordinate', () => {
    const { toCoordinate } = createRouteProjection([[southWest, northEast]], viewport);

    expect(toCoordinate({ x: 200, y: 10 })).toEqual({
      lat: expect.closeTo(60.005, 6),
      lon: expect.closeTo(10.02, 6),
    });
  });

  it('centres the route of a parked car', () => {
    const { toPoint } = createRouteProjection([[southWest]], viewport);

    expect(toPoint(southWest)).toEqual({ x: expect.closeTo(150), y: expect.closeTo(60) });
  });
});
