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

it.each([
  [9, 0],
  [10, 1],
])('after %d ms of work yields with %d timers', async (workDurationMs, expectedTimerCount) => {
  const clock = createSystemClock();
  await Promise.all([clock.yieldToEventLoop(), jest.advanceTimersByTimeAsync(0)]);
  jest.advanceTimersByTime(workDurationMs);

  void clock.yieldToEventLoop();

  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});
