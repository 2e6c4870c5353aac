import * as v from 'valibot';

import { COMPANION_CHANNEL_KEYS } from '../../services/companionDisplay';

/** The last value, in stored units, that each channel had during the latest connection. */
export const lastConnectionSchema = v.object({
  readAt: v.number(),
  values: v.record(v.picklist(COMPANION_CHANNEL_KEYS), v.number()),
});

export type LastConnection = v.InferOutput<typeof lastConnectionSchema>;
