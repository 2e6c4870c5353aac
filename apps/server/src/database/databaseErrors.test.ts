import { isDatabaseUnavailable } from './databaseErrors';

it.each([
  ['a refused connection', 'ECONNREFUSED', true],
  ['the unresolved name of a stopped container', 'ENOTFOUND', true],
  ['a database that is starting up', '57P03', true],
  ['too many connections', '53300', true],
  ['a syntax error', '42601', false],
])('classifies %s (%s) as an outage: %p', (_description, code, expected) => {
  expect(isDatabaseUnavailable({ name: 'Error', message: '', code })).toBe(expected);
});
