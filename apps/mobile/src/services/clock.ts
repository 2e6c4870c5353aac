export type CancelTimer = () => void;

export interface Clock {
  /** Unix time. It jumps when the system clock is changed. */
  getEpochMs: () => number;
  /** Time from an arbitrary origin that never decreases and includes device sleep. Use it for every duration. */
  getMonotonicMs: () => number;
  /** A callback can be late, or deferred while the app is suspended, so it must read the time itself. */
  startTimeout: (callback: () => void, delayMs: number) => CancelTimer;
  startInterval: (callback: () => void, intervalMs: number) => CancelTimer;
  /** Lets pending Bluetooth and touch events run between the steps of a long computation. */
  yieldToEventLoop: () => Promise<void>;
}
