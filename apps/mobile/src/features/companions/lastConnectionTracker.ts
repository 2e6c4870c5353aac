import { COMPANION_CHANNEL_KEYS, type CompanionChannelKey } from '../../services/companionDisplay';
import type { Services } from '../../services/services';
import type { Preferences } from '../preferences/preferences';
import type { LastConnection } from './lastConnectionSchema';

/** The ECU sends one channel per frame, so the first readings of a connection are incomplete. */
const MIN_CONNECTION_DURATION_MS = 1_000;
const SAVE_INTERVAL_MS = 60_000;

interface LastConnectionTracker {
  recordGauges: (gauges: Record<CompanionChannelKey, { value: number | null }>) => void;
  recordDisconnect: () => void;
  getLastConnection: () => (LastConnection & { isOngoing: boolean }) | null;
}

export function createLastConnectionTracker({
  clock,
  preferences,
  reportError,
}: Pick<Services, 'clock' | 'reportError'> & { preferences: Preferences }): LastConnectionTracker {
  let lastConnection = preferences.store.getState().lastConnection;
  let isOngoing = false;
  let connectTimeMs: number | null = null;
  let saveTimeMs = -Infinity;

  function saveLastConnection(): void {
    saveTimeMs = clock.getMonotonicMs();
    preferences
      .updatePreferences({ lastConnection })
      .catch((error: unknown) => reportError('saveLastConnection', error));
  }

  return {
    getLastConnection: () => lastConnection && { ...lastConnection, isOngoing },
    recordGauges(gauges) {
      const timeMs = clock.getMonotonicMs();
      connectTimeMs ??= timeMs;
      if (timeMs - connectTimeMs < MIN_CONNECTION_DURATION_MS) return;

      const values = isOngoing ? { ...lastConnection?.values } : {};
      for (const key of COMPANION_CHANNEL_KEYS) {
        const { value } = gauges[key];
        if (value !== null) values[key] = value;
      }
      lastConnection = { readAt: clock.getEpochMs(), values };
      isOngoing = true;
      if (timeMs - saveTimeMs >= SAVE_INTERVAL_MS) saveLastConnection();
    },
    recordDisconnect() {
      if (isOngoing) saveLastConnection();
      isOngoing = false;
      connectTimeMs = null;
    },
  };
}
