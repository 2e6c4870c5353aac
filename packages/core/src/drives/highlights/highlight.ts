import * as v from 'valibot';

import { ALERT_CHANNEL_KEYS } from '../../alerts/alertEvent';
import { finiteNumberSchema } from '../../api/fields';
import { FAULT_NAMES } from '../../telemetry/faultFlags';
import { elapsedMsSchema, sampleCountSchema } from '../sampleTiming';

/** Most severe first. */
export const HIGHLIGHT_KINDS = ['alert', 'fault', 'oilPressureDip', 'fullThrottlePull', 'dataGap'] as const;

export type HighlightKind = (typeof HIGHLIGHT_KINDS)[number];

/** Bounds the size of a drive's overview. */
export const MAX_HIGHLIGHTS_PER_KIND = 200;

const intervalEntries = {
  /** The time of the first sample. */
  startMs: elapsedMsSchema,
  /** Exclusive: one sample interval after the last sample. */
  endMs: elapsedMsSchema,
  /** The time of the most telling sample, where the cursor goes. */
  focusMs: elapsedMsSchema,
};

/** Values are in their channel's stored unit. */
export const highlightSchema = v.variant('kind', [
  v.object({
    kind: v.literal('fullThrottlePull'),
    ...intervalEntries,
    startRpm: finiteNumberSchema,
    endRpm: finiteNumberSchema,
    peakBoost: v.nullable(finiteNumberSchema),
    leanestAfr: v.nullable(finiteNumberSchema),
    leanestLambda: v.nullable(finiteNumberSchema),
    iatRise: v.nullable(finiteNumberSchema),
  }),
  v.object({
    kind: v.literal('alert'),
    ...intervalEntries,
    channel: v.picklist(ALERT_CHANNEL_KEYS),
    threshold: finiteNumberSchema,
    worstValue: finiteNumberSchema,
    beyondThresholdMs: elapsedMsSchema,
  }),
  v.object({
    kind: v.literal('fault'),
    ...intervalEntries,
    bitIndex: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(FAULT_NAMES.length - 1)),
    occurrenceCount: sampleCountSchema,
    /** At the first occurrence. */
    rpm: v.nullable(finiteNumberSchema),
  }),
  v.object({
    kind: v.literal('oilPressureDip'),
    ...intervalEntries,
    minPressure: finiteNumberSchema,
    medianPressure: finiteNumberSchema,
    /** At `minPressure`. */
    rpm: finiteNumberSchema,
  }),
  v.object({ kind: v.literal('dataGap'), ...intervalEntries }),
]);

export type Highlight = v.InferOutput<typeof highlightSchema>;
export type HighlightOfKind<Kind extends HighlightKind> = Extract<Highlight, { kind: Kind }>;
export type PullHighlight = HighlightOfKind<'fullThrottlePull'>;

export function isPull(highlight: Highlight): highlight is PullHighlight {
  return highlight.kind === 'fullThrottlePull';
}

export function isProblem({ kind }: Highlight): boolean {
  return kind === 'alert' || kind === 'fault' || kind === 'oilPressureDip';
}
