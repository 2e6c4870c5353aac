/** Sends snapshots to one display at its rate, one at a time. A display's failure never reaches the caller. */
import type { CompanionDisplay, CompanionSnapshot } from '../../services/companionDisplay';
import type { Services } from '../../services/services';
import { DISPLAY_RATES } from './displayRates';

const SEND_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 2_000;

interface Attempt {
  timeMs: number;
  stateKey: string;
  outcome: 'pending' | 'succeeded' | 'failed';
}

interface DisplayPublisher {
  publishSnapshot: (snapshot: CompanionSnapshot) => void;
  /** Makes the next snapshot due even if its interval has not passed and its state has not changed. */
  requestUpdate: () => void;
}

export function createDisplayPublisher(
  display: CompanionDisplay,
  { appLifecycle, clock, reportError }: Pick<Services, 'appLifecycle' | 'clock' | 'reportError'>,
): DisplayPublisher {
  const rate = DISPLAY_RATES[display.kind];
  let lastAttempt: Attempt | null = null;
  let latestSnapshot: CompanionSnapshot | null = null;
  let isUpdateRequested = false;
  let hasReportedFailure = false;

  function isSnapshotDue(snapshot: CompanionSnapshot): boolean {
    if (lastAttempt === null) return true;
    const elapsedMs = clock.getMonotonicMs() - lastAttempt.timeMs;
    if (elapsedMs < rate.minBackgroundIntervalMs && !appLifecycle.isInForeground()) return false;
    if (lastAttempt.outcome === 'pending') return elapsedMs >= SEND_TIMEOUT_MS;
    if (lastAttempt.outcome === 'failed') return elapsedMs >= RETRY_DELAY_MS;
    const intervalMs = snapshot.status === 'live' ? rate.liveIntervalMs : rate.idleIntervalMs;
    return (
      isUpdateRequested || elapsedMs >= intervalMs || rate.getStateKey(snapshot) !== lastAttempt.stateKey
    );
  }

  async function sendSnapshot(snapshot: CompanionSnapshot): Promise<void> {
    const attempt: Attempt = {
      timeMs: clock.getMonotonicMs(),
      stateKey: rate.getStateKey(snapshot),
      outcome: 'pending',
    };
    lastAttempt = attempt;
    isUpdateRequested = false;
    try {
      await display.showSnapshot(snapshot);
      attempt.outcome = 'succeeded';
      hasReportedFailure = false;
    } catch (error) {
      attempt.outcome = 'failed';
      if (!hasReportedFailure) reportError(`showSnapshot.${display.kind}`, error);
      hasReportedFailure = true;
    }
    // A disconnect during the send may be the last event before the app is suspended.
    if (latestSnapshot !== null && latestSnapshot !== snapshot) publishSnapshot(latestSnapshot);
  }

  function publishSnapshot(snapshot: CompanionSnapshot): void {
    latestSnapshot = snapshot;
    if (isSnapshotDue(snapshot)) void sendSnapshot(snapshot);
  }

  return {
    publishSnapshot,
    requestUpdate() {
      isUpdateRequested = true;
    },
  };
}
