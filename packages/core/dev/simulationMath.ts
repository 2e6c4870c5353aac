/** Returns a uniform random number in [0, 1). */
export type Random = () => number;

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Advances a first-order lag from `value` towards `target` by `stepSeconds`. */
export function applyLag(
  value: number,
  target: number,
  timeConstantSeconds: number,
  stepSeconds: number,
): number {
  return interpolateValue(value, target, stepSeconds / (timeConstantSeconds + stepSeconds));
}

export function addNoise(value: number, amplitude: number, random: Random): number {
  return value + (random() * 2 - 1) * amplitude;
}
