import { getDefaultDriveName } from './defaultDriveName';

it.each([
  ['04:59', 'Night drive'],
  ['05:00', 'Morning drive'],
  ['12:00', 'Afternoon drive'],
  ['18:00', 'Evening drive'],
  ['22:00', 'Night drive'],
])('names a drive that starts at %s "%s"', (timeOfDay, expectedName) => {
  expect(getDefaultDriveName(Date.parse(`2027-01-08T${timeOfDay}Z`))).toBe(expectedName);
});
