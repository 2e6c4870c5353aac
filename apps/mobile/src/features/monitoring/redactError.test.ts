import { redactError } from './redactError';

it.each([
  'No account for driver@example.com',
  'Fix 52.0712,-1.0345 is out of order',
  'GET https://example.com/s/q1w2e3r4t5 answered 500',
  'Could not connect to 00:11:22:AA:BB:CC',
  'Invalid name:\n    at Silverstone (Sam:1:1)',
])('drops the message %j', (message) => {
  const error = new Error(message, { cause: new Error(message) });
  error.stack = `Error: ${message}\n    at saveDrive (index.bundle:1:4821)`;

  const redactedError = redactError('syncDrive', error);

  expect(redactedError.message).toBe('syncDrive failed with Error');
  expect(redactedError.stack).toBe(
    'Error: syncDrive failed with Error\n    at saveDrive (index.bundle:1:4821)',
  );
  expect(redactedError.cause).toBeUndefined();
});

it.each([
  [new TypeError('x'), 'openDatabase failed with TypeError'],
  [Object.assign(new Error('x'), { code: 'SQLITE_FULL' }), 'openDatabase failed with Error SQLITE_FULL'],
  [Object.assign(new Error('x'), { code: '493817' }), 'openDatabase failed with Error'],
  ['Silvia S15 is out of range', 'openDatabase failed with string'],
  [undefined, 'openDatabase failed with undefined'],
])('describes %p as %p', (error, expectedMessage) => {
  expect(redactError('openDatabase', error).message).toBe(expectedMessage);
});
