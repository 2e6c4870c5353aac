/**
 * Runs the background service while the app may have to raise an alert. Android refuses a start from the
 * background, so the service starts before the car connects and stays through Lost and Bluetooth off.
 */
import type { Services } from '../../services/services';
import type { Connection } from '../connection/connection';
import type { Preferences } from '../preferences/preferences';
import type { Recorder } from '../recording/recorder';

/** Longer than the break between two sessions of a track day. */
const IDLE_TIMEOUT_MS = 3 * 60 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 60_000;

interface Dependencies extends Pick<
  Services,
  'appLifecycle' | 'backgroundService' | 'clock' | 'reportError'
> {
  connection: Pick<Connection, 'store'>;
  preferences: Preferences;
  recorder: Pick<Recorder, 'store'>;
}

export function superviseBackgroundService(dependencies: Dependencies): void {
  const { appLifecycle, backgroundService, clock, connection, preferences, recorder, reportError } =
    dependencies;
  if (backgroundService === null) return;
  const { startService, stopService } = backgroundService;
  let isRunning = false;
  let lastActivityTimeMs = clock.getMonotonicMs();

  function hasActivity(): boolean {
    return (
      appLifecycle.isInForeground() ||
      connection.store.getState().status === 'live' ||
      recorder.store.getState().status !== 'idle' ||
      preferences.store.getState().automaticRecordingEnabled
    );
  }

  function updateService(): void {
    const { permission, rememberedInterface } = connection.store.getState();
    const timeMs = clock.getMonotonicMs();
    if (hasActivity()) lastActivityTimeMs = timeMs;
    const isNeeded =
      permission === 'granted' &&
      rememberedInterface !== null &&
      timeMs - lastActivityTimeMs < IDLE_TIMEOUT_MS;

    if (isNeeded && !isRunning && appLifecycle.isInForeground()) {
      isRunning = true;
      startService().catch((error: unknown) => {
        isRunning = false;
        reportError('startBackgroundService', error);
      });
    } else if (!isNeeded && isRunning) {
      isRunning = false;
      stopService().catch((error: unknown) => reportError('stopBackgroundService', error));
    }
  }

  connection.store.subscribe(updateService);
  appLifecycle.subscribeToForeground(updateService);
  clock.startInterval(updateService, IDLE_CHECK_INTERVAL_MS);
  updateService();
}
