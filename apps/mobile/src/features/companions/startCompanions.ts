/** Frames and state changes drive the displays, so they work with no screen mounted and with timers stopped. */
import type { CompanionSnapshot } from '../../services/companionDisplay';
import type { Services } from '../../services/services';
import type { AlertMonitor } from '../alerts/alertMonitor';
import type { AlertSignals } from '../alerts/alertSignals';
import type { Preferences } from '../preferences/preferences';
import type { Recorder } from '../recording/recorder';
import type { LiveGauges } from '../telemetry/liveGauges';
import { buildSnapshot } from './buildSnapshot';
import { createDisplayPublisher } from './displayPublisher';
import { createLastConnectionTracker } from './lastConnectionTracker';
import { createVehicleNameStore, type VehicleNameDependencies } from './vehicleNameStore';

const IDLE_REFRESH_INTERVAL_MS = 1_000;
/** A signal is repeated in every snapshot for this long, so one lost message does not lose its haptic. */
const SIGNAL_RETENTION_MS = 5_000;

interface Dependencies
  extends VehicleNameDependencies, Pick<Services, 'appLifecycle' | 'clock' | 'companionDisplays'> {
  alertMonitor: AlertMonitor;
  alertSignals: AlertSignals;
  liveGauges: LiveGauges;
  preferences: Preferences;
  recorder: Recorder;
}

export function startCompanions(dependencies: Dependencies): void {
  const { appLifecycle, clock, companionDisplays, reportError } = dependencies;
  const { alertMonitor, alertSignals, connection, liveGauges, preferences, recorder } = dependencies;
  const vehicleNameStore = createVehicleNameStore(dependencies);
  const lastConnectionTracker = createLastConnectionTracker(dependencies);
  let recentSignals: { id: string; timeMs: number }[] = [];

  const isLive = (): boolean => connection.store.getState().status === 'live';

  function captureSnapshot(timeMs: number): CompanionSnapshot {
    const capturedAt = clock.getEpochMs();
    const drivePosition = recorder.getDrivePosition(timeMs);
    return buildSnapshot({
      capturedAt,
      isLive: isLive(),
      hasRememberedInterface: connection.store.getState().rememberedInterface !== null,
      vehicleName: vehicleNameStore.getState().vehicleName,
      units: preferences.store.getState().units,
      gauges: liveGauges.store.getState().gauges,
      alertChannelKeys: alertMonitor.store.getState().activeAlerts.map(({ channel }) => channel),
      recentSignalIds: recentSignals.map(({ id }) => id),
      recordingStartedAt: drivePosition && capturedAt - drivePosition.elapsedMs,
      lastConnection: lastConnectionTracker.getLastConnection(),
    });
  }

  function refreshDisplays(): void {
    if (!vehicleNameStore.getState().isLoaded) return;
    const timeMs = clock.getMonotonicMs();
    recentSignals = recentSignals.filter((signal) => timeMs - signal.timeMs < SIGNAL_RETENTION_MS);
    if (isLive()) lastConnectionTracker.recordGauges(liveGauges.store.getState().gauges);
    else lastConnectionTracker.recordDisconnect();

    const snapshot = captureSnapshot(timeMs);
    for (const publisher of publishers) publisher.publishSnapshot(snapshot);
  }

  /** While live, the gauges refresh the displays 9 times a second, with values and alerts that agree. */
  function refreshDisplaysUnlessLive(): void {
    if (!isLive()) refreshDisplays();
  }

  const publishers = companionDisplays.map((display) => {
    const publisher = createDisplayPublisher(display, dependencies);
    try {
      display.subscribeToRequests?.(() => {
        publisher.requestUpdate();
        refreshDisplaysUnlessLive();
      });
    } catch (error) {
      reportError(`subscribeToRequests.${display.kind}`, error);
    }
    return publisher;
  });

  liveGauges.store.subscribe(refreshDisplays);
  recorder.store.subscribe(refreshDisplaysUnlessLive);
  preferences.store.subscribe(refreshDisplaysUnlessLive);
  vehicleNameStore.subscribe(refreshDisplaysUnlessLive);
  clock.startInterval(refreshDisplaysUnlessLive, IDLE_REFRESH_INTERVAL_MS);
  alertSignals.subscribeToSignals(({ id }) => {
    recentSignals.push({ id, timeMs: clock.getMonotonicMs() });
    refreshDisplaysUnlessLive();
  });
  // A Live Activity can start only in the foreground, so it must not wait for its next interval.
  appLifecycle.subscribeToForeground((isInForeground) => {
    if (!isInForeground) return;
    for (const publisher of publishers) publisher.requestUpdate();
    refreshDisplaysUnlessLive();
  });
}
