import type { SampleRange } from '../sampleRanges';
import { SAMPLE_INTERVAL_MS } from '../sampleTiming';
import type { Highlight } from './highlight';

type HighlightInterval = Pick<Highlight, 'startMs' | 'endMs' | 'focusMs'>;

export function toHighlightInterval(range: SampleRange, focusIndex = range.startIndex): HighlightInterval {
  return {
    startMs: range.startIndex * SAMPLE_INTERVAL_MS,
    endMs: range.endIndex * SAMPLE_INTERVAL_MS,
    focusMs: focusIndex * SAMPLE_INTERVAL_MS,
  };
}

export function toSampleRange({ startMs, endMs }: Pick<Highlight, 'startMs' | 'endMs'>): SampleRange {
  return {
    startIndex: Math.floor(startMs / SAMPLE_INTERVAL_MS),
    endIndex: Math.ceil(endMs / SAMPLE_INTERVAL_MS),
  };
}
