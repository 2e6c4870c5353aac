import type { Subscribe } from './eventChannel';

/** The system's view of connectivity, which can be wrong. It triggers a retry and never prevents a request. */
export interface NetworkMonitor {
  isOnline: () => boolean;
  /** Emits `isOnline()` on every network change, including a move from one connected network to another. */
  subscribeToNetwork: Subscribe<boolean>;
}
