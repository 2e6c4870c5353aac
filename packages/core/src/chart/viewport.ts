/**
 * The visible time range of a drive's chart. Functions marked 'worklet' also run on the phone's UI thread: they
 * may call only other worklets, declared above them.
 */
import { SAMPLE_INTERVAL_MS } from '../drives/sampleTiming';

/** Milliseconds since the start of a drive. Both ends are inclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export const MIN_VIEWPORT_SPAN_MS = 2_000;

const MIN_FOCUS_SPAN_MS = 15_000;
/** The part of the viewport that a focused range fills. */
const FOCUS_SPAN_FRACTION = 0.5;

export function getSpanMs({ startMs, endMs }: TimeRange): number {
  'worklet';
  return endMs - startMs;
}

/** Returns the range from the first sample to the last. Its span is never 0. */
export function getFullViewport(sampleCount: number): TimeRange {
  'worklet';
  return { startMs: 0, endMs: Math.max(sampleCount - 1, 1) * SAMPLE_INTERVAL_MS };
}

/** Returns the position of `elapsedMs`, from 0 at the start of `viewport` to 1 at its end. */
export function getFractionAtTime(viewport: TimeRange, elapsedMs: number): number {
  'worklet';
  return (elapsedMs - viewport.startMs) / getSpanMs(viewport);
}

export function getTimeAtFraction(viewport: TimeRange, fraction: number): number {
  'worklet';
  return viewport.startMs + fraction * getSpanMs(viewport);
}

/** Returns the index of the sample inside `viewport` that is nearest to `fraction`. */
export function getSampleIndexAtFraction(viewport: TimeRange, fraction: number, sampleCount: number): number {
  'worklet';
  const firstIndex = Math.ceil(viewport.startMs / SAMPLE_INTERVAL_MS);
  const lastIndex = Math.min(Math.floor(viewport.endMs / SAMPLE_INTERVAL_MS), sampleCount - 1);
  const nearestIndex = Math.round(getTimeAtFraction(viewport, fraction) / SAMPLE_INTERVAL_MS);
  return Math.max(firstIndex, Math.min(nearestIndex, lastIndex));
}

/** Returns the viewport of `spanMs` that has `anchorMs` at `anchorFraction`, as far as the drive allows. */
export function anchorViewport(
  { anchorMs, anchorFraction, spanMs }: { anchorMs: number; anchorFraction: number; spanMs: number },
  sampleCount: number,
): TimeRange {
  'worklet';
  const lastSampleMs = getFullViewport(sampleCount).endMs;
  const clampedSpanMs = Math.round(Math.min(Math.max(spanMs, MIN_VIEWPORT_SPAN_MS), lastSampleMs));
  const unclampedStartMs = Math.round(anchorMs - anchorFraction * clampedSpanMs);
  const startMs = Math.max(0, Math.min(unclampedStartMs, lastSampleMs - clampedSpanMs));
  return { startMs, endMs: startMs + clampedSpanMs };
}

/** Turns any finite `range` into a valid viewport. */
export function clampViewport(range: TimeRange, sampleCount: number): TimeRange {
  'worklet';
  return anchorViewport(
    { anchorMs: range.startMs, anchorFraction: 0, spanMs: getSpanMs(range) },
    sampleCount,
  );
}

/** Zooms in by `scale` (out when it is below 1). The time at `anchorFraction` keeps its position. */
export function zoomViewport(
  viewport: TimeRange,
  { scale, anchorFraction }: { scale: number; anchorFraction: number },
  sampleCount: number,
): TimeRange {
  'worklet';
  const anchorMs = getTimeAtFraction(viewport, anchorFraction);
  return anchorViewport({ anchorMs, anchorFraction, spanMs: getSpanMs(viewport) / scale }, sampleCount);
}

export function panViewport(viewport: TimeRange, offsetMs: number, sampleCount: number): TimeRange {
  'worklet';
  return clampViewport(
    { startMs: viewport.startMs + offsetMs, endMs: viewport.endMs + offsetMs },
    sampleCount,
  );
}

export function centerViewport(viewport: TimeRange, centerMs: number, sampleCount: number): TimeRange {
  'worklet';
  return anchorViewport(
    { anchorMs: centerMs, anchorFraction: 0.5, spanMs: getSpanMs(viewport) },
    sampleCount,
  );
}

export function containsTime({ startMs, endMs }: TimeRange, elapsedMs: number): boolean {
  'worklet';
  return elapsedMs >= startMs && elapsedMs <= endMs;
}

/** Returns the viewport that shows `range`, such as a highlight, with the time before and after it. */
export function getViewportAround(range: TimeRange, sampleCount: number): TimeRange {
  const spanMs = Math.max(getSpanMs(range) / FOCUS_SPAN_FRACTION, MIN_FOCUS_SPAN_MS);
  return anchorViewport(
    { anchorMs: getTimeAtFraction(range, 0.5), anchorFraction: 0.5, spanMs },
    sampleCount,
  );
}
