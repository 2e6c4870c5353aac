import * as v from 'valibot';

import { epochMsSchema, finiteNumberSchema, idSchema } from '../api/fields';
import { elapsedMsSchema } from '../drives/sampleTiming';

/** Each alert rule watches one channel and is identified by it. */
export const ALERT_CHANNEL_KEYS = [
  'oilTemp',
  'coolantTemp',
  'oilPress',
  'battery',
  'lambda',
  'boost',
] as const;

export type AlertChannelKey = (typeof ALERT_CHANNEL_KEYS)[number];

/** An alert that fired during a drive. `value` and `threshold` are in the channel's stored unit. */
export const alertEventSchema = v.object({
  id: idSchema,
  channel: v.picklist(ALERT_CHANNEL_KEYS),
  value: finiteNumberSchema,
  threshold: finiteNumberSchema,
  at: epochMsSchema,
  elapsedMs: elapsedMsSchema,
});

export type AlertEvent = v.InferOutput<typeof alertEventSchema>;
