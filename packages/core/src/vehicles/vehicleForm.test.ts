import * as v from 'valibot';

import {
  EMPTY_VEHICLE_FORM,
  toVehicleFormValues,
  vehicleFormSchema,
  type VehicleFormValues,
} from './vehicleForm';

function parseForm(values: Partial<VehicleFormValues>) {
  return v.safeParse(vehicleFormSchema, { ...EMPTY_VEHICLE_FORM, name: 'Silvia', ...values });
}

it('trims text and turns blank optional fields into null', () => {
  expect(parseForm({ name: ' Silvia ', make: 'Nissan ', model: ' ', year: ' ' }).output).toEqual({
    name: 'Silvia',
    make: 'Nissan',
    model: null,
    year: null,
  });
});

it.each(['1999', ' 1999 ', '１９９９'])('reads the year %j as 1999', (year) => {
  expect(parseForm({ year })).toMatchObject({ success: true, output: { year: 1999 } });
});

it.each(['99', '1885', '2101', '1999.5', 'S15', '2e3'])('refuses the year %j', (year) => {
  expect(parseForm({ year }).issues?.[0].message).toBe('Enter a year from 1886 to 2100.');
});

it('accepts a name of 40 characters', () => {
  expect(parseForm({ name: 'x'.repeat(40) }).success).toBe(true);
});

it.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('refuses the name %j', (name, expectedMessage) => {
  expect(parseForm({ name }).issues?.[0].message).toBe(expectedMessage);
});

it('parses an unedited form back to the same details', () => {
  const details = { name: 'Silvia', make: null, model: 'S15', year: 1999 };

  expect(parseForm(toVehicleFormValues(details)).output).toEqual(details);
});
