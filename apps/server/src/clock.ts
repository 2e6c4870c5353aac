export interface Clock {
  /** Returns the current Unix time in milliseconds. */
  getEpochMs: () => number;
}

export const systemClock: Clock = { getEpochMs: () => Date.now() };
