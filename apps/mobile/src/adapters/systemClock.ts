import type { Clock } from '../services/clock';

/** A smaller difference between the two clocks is rounding or network time correction. */
const MIN_SLEEP_DURATION_MS = 1_000;

export function createSystemClock(): Clock {
  let totalSleepMs = 0;
  let previousClockOffsetMs = Date.now() - performance.now();

  // performance.now() stops while the device sleeps and Date.now() does not, so growth of their offset is
  // added as sleep. Setting the system clock forward therefore looks like a pause; setting it back has no effect.
  function getMonotonicMs(): number {
    const uptimeMs = performance.now();
    const clockOffsetMs = Date.now() - uptimeMs;
    const sleepDurationMs = clockOffsetMs - previousClockOffsetMs;
    previousClockOffsetMs = clockOffsetMs;
    if (sleepDurationMs >= MIN_SLEEP_DURATION_MS) totalSleepMs += sleepDurationMs;
    return Math.floor(uptimeMs + totalSleepMs);
  }

  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs,
    startTimeout(callback, delayMs) {
      const timeout = setTimeout(callback, delayMs);
      return () => clearTimeout(timeout);
    },
    startInterval(callback, intervalMs) {
      const interval = setInterval(callback, intervalMs);
      return () => clearInterval(interval);
    },
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
