import type { CancelTimer, Clock } from '../../../services/clock';

const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** Limits the effect of a wrong `Retry-After` header. */
const MAX_RETRY_AFTER_MS = 60 * 60_000;

interface RetryTimer {
  /** Calls `onRetry` after the next backoff delay or after `retryAfterMs`, whichever is longer. */
  scheduleRetry: (retryAfterMs: number) => void;
  resetBackoff: () => void;
  isWithinRetryAfter: () => boolean;
}

export function createRetryTimer(clock: Clock, onRetry: () => void): RetryTimer {
  let failureCount = 0;
  let retryAfterEndTimeMs = -Infinity;
  let cancelTimer: CancelTimer | null = null;

  return {
    scheduleRetry(retryAfterMs) {
      const requiredDelayMs = Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
      const backoffDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      retryAfterEndTimeMs = clock.getMonotonicMs() + requiredDelayMs;
      cancelTimer?.();
      cancelTimer = clock.startTimeout(onRetry, Math.max(backoffDelayMs, requiredDelayMs));
    },
    resetBackoff() {
      failureCount = 0;
      retryAfterEndTimeMs = -Infinity;
      cancelTimer?.();
    },
    isWithinRetryAfter: () => clock.getMonotonicMs() < retryAfterEndTimeMs,
  };
}
