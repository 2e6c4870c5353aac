import * as v from 'valibot';

import { idSchema } from './fields';

export const vehicleParamsSchema = v.object({ vehicleId: idSchema });
export const driveParamsSchema = v.object({ driveId: idSchema });

/** Any text is accepted, so that a malformed token gets the same response as an unknown one. */
export const shareTokenParamsSchema = v.object({ token: v.string() });

/** Returns a schema for an integer in a URL, which a client passes as a number and the server reads as digits. */
export function createUrlIntegerSchema(min: number, max: number): v.GenericSchema<number | string, number> {
  return v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.digits(), v.transform(Number))]),
    v.integer(),
    v.minValue(min),
    v.maxValue(max),
  );
}
