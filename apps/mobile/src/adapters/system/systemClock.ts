import type { Clock } from '../../services/clock';

/** A smaller difference between the two clocks is rounding or network time correction. */
const MIN_SLEEP_DURATION_MS = 1_000;
/** On Android a timer waits for the next display frame, so a timer after every short step would mostly idle. */
const TIME_SLICE_MS = 10;

export function createSystemClock(): Clock {
  let totalSleepMs = 0;
  let previousClockOffsetMs = Date.now() - performance.now();
  let sliceStartTimeMs = -Infinity;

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

  async function yieldToEventLoop(): Promise<void> {
    if (performance.now() - sliceStartTimeMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTimeMs = performance.now();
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
    yieldToEventLoop,
  };
}
