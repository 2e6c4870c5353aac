import type { CompanionDisplayKind, CompanionSnapshot } from '../../services/companionDisplay';

interface DisplayRate {
  liveIntervalMs: number;
  /** The interval while the status is not `live`. */
  idleIntervalMs: number;
  /** The shortest interval while the app is in the background, whatever has changed. */
  minBackgroundIntervalMs: number;
  /** A snapshot whose key differs from that of the last one sent is sent without waiting for the interval. */
  getStateKey: (snapshot: CompanionSnapshot) => string;
}

function getSettingsKey({ title, values, recordingStartedAt }: CompanionSnapshot): string {
  return [title, values.oilTemp.unit, values.boost.unit, recordingStartedAt !== null].join();
}

// The warning state is left out: it has no hysteresis, so a value on its boundary would cause an update per frame.
function getLiveStateKey(snapshot: CompanionSnapshot): string {
  const states = Object.values(snapshot.values).map(({ state }) => (state === 'warning' ? 'normal' : state));
  return [getSettingsKey(snapshot), snapshot.status, snapshot.alertText, ...states].join();
}

export const DISPLAY_RATES: Record<CompanionDisplayKind, DisplayRate> = {
  watch: {
    liveIntervalMs: 500,
    idleIntervalMs: 1_000,
    minBackgroundIntervalMs: 0,
    getStateKey: (snapshot) => [getLiveStateKey(snapshot), ...snapshot.recentSignalIds].join(),
  },
  liveActivity: {
    liveIntervalMs: 5_000,
    idleIntervalMs: Infinity,
    minBackgroundIntervalMs: 0,
    getStateKey: getLiveStateKey,
  },
  ongoingNotification: {
    liveIntervalMs: 2_000,
    idleIntervalMs: Infinity,
    minBackgroundIntervalMs: 0,
    getStateKey: getLiveStateKey,
  },
  // iOS allows 40 to 70 reloads a day, which an unstable connection would otherwise use up in minutes.
  widget: {
    liveIntervalMs: 15 * 60_000,
    idleIntervalMs: Infinity,
    minBackgroundIntervalMs: 60_000,
    getStateKey: (snapshot) => [getSettingsKey(snapshot), snapshot.lastConnection?.isOngoing].join(),
  },
};
