import type { Services } from '../../services/services';
import type { Connection } from '../connection/connection';
import type { Preferences } from '../preferences/preferences';

const REPORT_INTERVAL_MS = 5 * 60_000;

interface Dependencies extends Pick<
  Services,
  'appLifecycle' | 'clock' | 'metricsReporter' | 'networkMonitor'
> {
  connection: Pick<Connection, 'store' | 'diagnostics'>;
  preferences: Preferences;
}

/** Runs the reporter while the user allows it, and sends it one event of connection counts per interval. */
export function startMonitoring(dependencies: Dependencies): void {
  const { appLifecycle, clock, connection, metricsReporter, networkMonitor, preferences } = dependencies;
  let previousTotals = connection.diagnostics.getSnapshot();
  let connectCount = 0;
  let lossCount = 0;

  /** Returns the counts since the previous call. */
  function drainCounts(): Record<string, number> {
    const totals = connection.diagnostics.getSnapshot();
    const counts = {
      connectCount,
      lossCount,
      reconnectCount: totals.reconnectCount - previousTotals.reconnectCount,
      decodeErrorCount: totals.decodeErrorCount - previousTotals.decodeErrorCount,
    };
    previousTotals = totals;
    connectCount = 0;
    lossCount = 0;
    return counts;
  }

  function reportCounts(): void {
    const counts = drainCounts();
    const canSend = preferences.store.getState().monitoringEnabled && networkMonitor.isOnline();
    if (canSend && Object.values(counts).some((count) => count > 0)) {
      metricsReporter.recordEvent('connectionSummary', counts);
    }
  }

  if (preferences.store.getState().monitoringEnabled) metricsReporter.startReporting();
  preferences.store.subscribe(({ monitoringEnabled }, previous) => {
    if (monitoringEnabled === previous.monitoringEnabled) return;
    drainCounts();
    if (monitoringEnabled) metricsReporter.startReporting();
    else metricsReporter.stopReporting();
  });
  connection.store.subscribe(({ status }, previous) => {
    if (status === 'live' && previous.status !== 'live') connectCount += 1;
    if (status === 'lost' && previous.status === 'live') lossCount += 1;
  });
  clock.startInterval(reportCounts, REPORT_INTERVAL_MS);
  appLifecycle.subscribeToForeground((isInForeground) => {
    if (!isInForeground) reportCounts();
  });
}
