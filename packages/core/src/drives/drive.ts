import * as v from 'valibot';

import { createTextSchema, epochMsSchema, idSchema } from '../api/fields';
import { driveSummarySchema } from './driveSummary';
import { sampleCountSchema } from './sampleTiming';

const MAX_DRIVE_NAME_LENGTH = 80;

const driveNameSchema = v.pipe(createTextSchema(MAX_DRIVE_NAME_LENGTH), v.nonEmpty('Enter a name.'));

/** A drive that has ended. Only `name` and `vehicleId` change afterwards. */
export const driveSchema = v.object({
  id: idSchema,
  vehicleId: v.nullable(idSchema),
  name: driveNameSchema,
  startedAt: epochMsSchema,
  endedAt: epochMsSchema,
  state: v.picklist(['complete', 'interrupted']),
  gpsEnabled: v.boolean(),
  sampleCount: sampleCountSchema,
  summary: driveSummarySchema,
  updatedAt: epochMsSchema,
});

export type Drive = v.InferOutput<typeof driveSchema>;
