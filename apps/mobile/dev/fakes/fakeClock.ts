import { createClock, type NodeClock } from '@sinonjs/fake-timers';

import type { CancelTimer, Clock } from '../../src/services/clock';

const DEFAULT_START_EPOCH_MS = Date.parse('2027-01-08T14:20:00Z');

export interface FakeClock extends Clock {
  /** The same time, with timers that never freeze. Simulated hardware runs on it. */
  hardwareClock: Clock;
  /** Runs the timers that come due, and lets promises settle after each. */
  advanceTime: (durationMs: number) => Promise<void>;
  /** While frozen, a due timer is deferred, as in a suspended app. It runs once when timers are unfrozen. */
  setTimersFrozen: (isFrozen: boolean) => void;
  /** Changes the system clock without affecting monotonic time. */
  shiftEpoch: (offsetMs: number) => void;
}

export function createFakeClock(startEpochMs = DEFAULT_START_EPOCH_MS): FakeClock {
  const timers = createClock(0) as NodeClock;
  const deferredCallbacks = new Set<() => void>();
  let epochOffsetMs = startEpochMs;
  let areTimersFrozen = false;

  const hardwareClock: Clock = {
    getEpochMs: () => timers.now + epochOffsetMs,
    getMonotonicMs: () => timers.now,
    startTimeout(callback, delayMs) {
      const timeout = timers.setTimeout(callback, delayMs);
      return () => timers.clearTimeout(timeout);
    },
    startInterval(callback, intervalMs) {
      const interval = timers.setInterval(callback, intervalMs);
      return () => timers.clearInterval(interval);
    },
    yieldToEventLoop: () => Promise.resolve(),
  };

  function startFreezableTimer(
    startTimer: Clock['startTimeout'],
    callback: () => void,
    delayMs: number,
  ): CancelTimer {
    function runOrDeferCallback(): void {
      deferredCallbacks.delete(runOrDeferCallback);
      if (areTimersFrozen) deferredCallbacks.add(runOrDeferCallback);
      else callback();
    }
    const cancelTimer = startTimer(runOrDeferCallback, delayMs);
    return () => {
      cancelTimer();
      deferredCallbacks.delete(runOrDeferCallback);
    };
  }

  return {
    ...hardwareClock,
    hardwareClock,
    startTimeout: (callback, delayMs) => startFreezableTimer(hardwareClock.startTimeout, callback, delayMs),
    startInterval: (callback, intervalMs) =>
      startFreezableTimer(hardwareClock.startInterval, callback, intervalMs),
    async advanceTime(durationMs) {
      await timers.tickAsync(durationMs);
    },
    setTimersFrozen(isFrozen) {
      areTimersFrozen = isFrozen;
      if (!isFrozen) deferredCallbacks.forEach((callback) => callback());
    },
    shiftEpoch(offsetMs) {
      epochOffsetMs += offsetMs;
    },
  };
}
