/** Fictional closed circuits, each with the highest speed that grip and brakes allow at every point. */
import { fromLocalPoint } from '../src/chart/routeGeometry';
import type { Coordinate } from '../src/drives/route';
import { interpolateValue } from './simulationMath';

type Point = [eastMetres: number, northMetres: number];

const ORIGIN: Coordinate = { lat: 52.485, lon: -1.137 };

const SMOOTHING_PASS_COUNT = 6;
const POINT_SPACING_METRES = 4;
/** Accelerations are in m/s², and speeds in m/s. */
const CORNERING_ACCELERATION = 9;
const BRAKING_DECELERATION = 8.5;
const MAX_SPEED = 75;

/** The corners of each layout, in driving order. */
// prettier-ignore
const LAYOUTS: Point[][] = [
  [[260, 0], [900, 0], [1090, 170], [950, 330], [790, 210], [620, 350], [860, 510], [820, 760], [600, 720], [440, 200], [310, 380], [300, 640], [150, 670], [110, 420], [-40, 200], [20, 0]],
  [[200, 0], [1250, 60], [1290, 250], [900, 230], [760, 420], [1010, 640], [860, 790], [420, 560], [430, 290], [250, 280], [120, 560], [-80, 470], [-20, -10]],
  [[0, 250], [60, 900], [260, 930], [290, 600], [520, 560], [760, 860], [950, 720], [620, 260], [800, 60], [640, -90], [330, 160], [-20, -60]],
];

export interface Circuit {
  /** `distanceMetres` is measured from the start line and may span several laps. */
  getCoordinate: (distanceMetres: number) => Coordinate;
  /** In m/s. */
  getSpeedLimit: (distanceMetres: number) => number;
  lengthMetres: number;
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError(`index ${index} must be a finite number`);
  return item;
}

function getAdjacentItems<Item>(
  items: Item[],
  distanceMetres: number,
): [start: Item, end: Item, fraction: number] {
  const position = distanceMetres / POINT_SPACING_METRES;
  const index = Math.floor(position);
  return [getCyclicItem(items, index), getCyclicItem(items, index + 1), position - index];
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [interpolateValue(start[0], end[0], fraction), interpolateValue(start[1], end[1], fraction)];
}

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Chaikin's corner cutting. */
function smoothPolygon(points: Point[], passCount: number): Point[] {
  if (passCount === 0) return points;
  const cutPoints = points.flatMap((point, index) => {
    const nextPoint = getCyclicItem(points, index + 1);
    return [interpolatePoint(point, nextPoint, 0.25), interpolatePoint(point, nextPoint, 0.75)];
  });
  return smoothPolygon(cutPoints, passCount - 1);
}

function resamplePolygon(points: Point[]): Point[] {
  const evenPoints: Point[] = [];
  let offsetMetres = 0;
  points.forEach((point, index) => {
    const nextPoint = getCyclicItem(points, index + 1);
    const edgeMetres = getDistance(point, nextPoint);
    for (; offsetMetres < edgeMetres; offsetMetres += POINT_SPACING_METRES) {
      evenPoints.push(interpolatePoint(point, nextPoint, offsetMetres / edgeMetres));
    }
    offsetMetres -= edgeMetres;
  });
  return evenPoints;
}

/** Uses the radius of the circle through point `index` and two nearby points. */
function getCorneringSpeed(points: Point[], index: number): number {
  const before = getCyclicItem(points, index - 3);
  const point = getCyclicItem(points, index);
  const after = getCyclicItem(points, index + 3);
  const crossProduct =
    (point[0] - before[0]) * (after[1] - before[1]) - (point[1] - before[1]) * (after[0] - before[0]);
  const sideProduct = getDistance(before, point) * getDistance(point, after) * getDistance(before, after);
  const radiusMetres = sideProduct / (2 * Math.abs(crossProduct));
  return Math.min(Math.sqrt(CORNERING_ACCELERATION * radiusMetres), MAX_SPEED);
}

function getSpeedLimits(points: Point[]): number[] {
  const speedLimits = points.map((_point, index) => getCorneringSpeed(points, index));
  // Two laps backwards, so that a braking zone can span the start line.
  for (let index = 2 * points.length - 1; index >= 0; index -= 1) {
    const nextLimit = getCyclicItem(speedLimits, index + 1);
    const brakingLimit = Math.sqrt(nextLimit ** 2 + 2 * BRAKING_DECELERATION * POINT_SPACING_METRES);
    speedLimits[index % points.length] = Math.min(getCyclicItem(speedLimits, index), brakingLimit);
  }
  return speedLimits;
}

/** `layoutIndex` wraps around. */
export function createCircuit(layoutIndex: number): Circuit {
  const points = resamplePolygon(smoothPolygon(getCyclicItem(LAYOUTS, layoutIndex), SMOOTHING_PASS_COUNT));
  const speedLimits = getSpeedLimits(points);

  return {
    lengthMetres: points.length * POINT_SPACING_METRES,
    getSpeedLimit: (distanceMetres) => interpolateValue(...getAdjacentItems(speedLimits, distanceMetres)),
    getCoordinate(distanceMetres) {
      const [x, y] = interpolatePoint(...getAdjacentItems(points, distanceMetres));
      return fromLocalPoint({ x, y }, ORIGIN);
    },
  };
}
