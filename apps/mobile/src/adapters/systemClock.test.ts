import { createSystemClock } from './systemClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['is set back by an hour', -3_600_000, 500],
  ['advances 45 minutes while the device sleeps', 2_700_000, 2_700_500],
])('measures elapsed time when the system clock %s', (_situation, shiftMs, expectedElapsedMs) => {
  const clock = createSystemClock();
  const startTimeMs = clock.getMonotonicMs();

  jest.setSystemTime(Date.now() + shiftMs);
  jest.advanceTimersByTime(500);

  expect(clock.getMonotonicMs() - startTimeMs).toBe(expectedElapsedMs);
});
