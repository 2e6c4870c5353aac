import { clampValue } from '@engine-telemetry/core/format/numbers';

/** Returns the position of `clientX`, from 0 at the left edge of `element` to 1 at its right edge. */
export function getPointerFraction(element: Element, clientX: number): number {
  const { left, width } = element.getBoundingClientRect();
  return clampValue((clientX - left) / width, 0, 1);
}
