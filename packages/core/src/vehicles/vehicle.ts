import * as v from 'valibot';

import { createTextSchema, epochMsSchema, idSchema } from '../api/fields';

const MAX_VEHICLE_TEXT_LENGTH = 40;
const MIN_YEAR = 1886;
const MAX_YEAR = 2100;
const YEAR_MESSAGE = `Enter a year from ${MIN_YEAR} to ${MAX_YEAR}.`;

export const vehicleTextSchema = createTextSchema(MAX_VEHICLE_TEXT_LENGTH);

export const vehicleNameSchema = v.pipe(vehicleTextSchema, v.nonEmpty('Enter a name.'));

export const vehicleYearSchema = v.pipe(
  v.number(YEAR_MESSAGE),
  v.integer(YEAR_MESSAGE),
  v.minValue(MIN_YEAR, YEAR_MESSAGE),
  v.maxValue(MAX_YEAR, YEAR_MESSAGE),
);

export const vehicleSchema = v.object({
  id: idSchema,
  name: vehicleNameSchema,
  make: v.nullable(vehicleTextSchema),
  model: v.nullable(vehicleTextSchema),
  year: v.nullable(vehicleYearSchema),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
});

export type Vehicle = v.InferOutput<typeof vehicleSchema>;

/** Returns "1999 Nissan Silvia", or the parts of it that are set. */
export function formatVehicleDetails({
  year,
  make,
  model,
}: Pick<Vehicle, 'year' | 'make' | 'model'>): string {
  return [year, make, model].filter(Boolean).join(' ');
}
