import * as v from 'valibot';

import { parseDecimal } from '../format/numbers';
import { vehicleNameSchema, vehicleTextSchema, vehicleYearSchema } from './vehicle';

const optionalTextSchema = v.pipe(
  vehicleTextSchema,
  v.transform((text) => (text === '' ? null : text)),
);

const optionalYearSchema = v.pipe(
  v.string(),
  // NFKC turns the full-width digits of East Asian keyboards into ASCII digits.
  v.normalize('NFKC'),
  v.trim(),
  v.transform((text) => (text === '' ? null : (parseDecimal(text) ?? NaN))),
  v.nullable(vehicleYearSchema),
);

/** Converts the typed text of each field. An empty optional field becomes null. */
export const vehicleFormSchema = v.object({
  name: vehicleNameSchema,
  make: optionalTextSchema,
  model: optionalTextSchema,
  year: optionalYearSchema,
});

export type VehicleFormValues = v.InferInput<typeof vehicleFormSchema>;

export type VehicleDetails = v.InferOutput<typeof vehicleFormSchema>;

export const EMPTY_VEHICLE_FORM: VehicleFormValues = { name: '', make: '', model: '', year: '' };

export function toVehicleFormValues({ name, make, model, year }: VehicleDetails): VehicleFormValues {
  return { name, make: make ?? '', model: model ?? '', year: year?.toString() ?? '' };
}
