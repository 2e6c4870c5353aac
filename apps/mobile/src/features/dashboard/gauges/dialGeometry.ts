/** A dial is drawn in a viewBox of `DIAL_WIDTH` × `DIAL_HEIGHT`. A `fraction` runs clockwise from 0 to 1. */
export const DIAL_WIDTH = 160;
export const DIAL_HEIGHT = 122;
const DIAL_CENTER = 80;
export const SEGMENT_COUNT = 36;
const ARC_RADIUS = 70;
const START_DEGREES = 150;
const SWEEP_DEGREES = 240;

export function getDialPoint(fraction: number, radius: number): { x: number; y: number } {
  'worklet';
  const radians = ((START_DEGREES + fraction * SWEEP_DEGREES) * Math.PI) / 180;
  return { x: DIAL_CENTER + radius * Math.cos(radians), y: DIAL_CENTER + radius * Math.sin(radians) };
}

/** Returns the path of the whole segments between two fractions, which may be in either order. */
export function getArcPath(firstFraction: number, secondFraction: number): string {
  'worklet';
  const startFraction = Math.round(Math.min(firstFraction, secondFraction) * SEGMENT_COUNT) / SEGMENT_COUNT;
  const endFraction = Math.round(Math.max(firstFraction, secondFraction) * SEGMENT_COUNT) / SEGMENT_COUNT;
  const start = getDialPoint(startFraction, ARC_RADIUS);
  const end = getDialPoint(endFraction, ARC_RADIUS);
  const largeArcFlag = (endFraction - startFraction) * SWEEP_DEGREES > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

export function getRadialPath(fraction: number, innerRadius: number, outerRadius: number): string {
  const inner = getDialPoint(fraction, innerRadius);
  const outer = getDialPoint(fraction, outerRadius);
  return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}
