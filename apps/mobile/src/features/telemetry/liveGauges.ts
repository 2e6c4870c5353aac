import { ALERT_CHANNEL_KEYS } from '@engine-telemetry/core/alerts/alertEvent';
import { ALERT_RULES } from '@engine-telemetry/core/alerts/alertRules';
import type { AlertSettings } from '@engine-telemetry/core/alerts/alertSettings';
import {
  CHANNEL_KEYS,
  EMPTY_VALUES,
  type ChannelKey,
  type TelemetryValues,
} from '@engine-telemetry/core/telemetry/channels';
import { getFaultedChannelKeys } from '@engine-telemetry/core/telemetry/faultFlags';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/services';
import type { ActiveAlert, AlertMonitor } from '../alerts/alertMonitor';
import type { Connection } from '../connection/connection';
import type { Preferences } from '../preferences/preferences';
import type { LiveTelemetry } from './liveTelemetry';
import { createPeakTracker } from './peakTracker';

/** The dashboard may commit 10 times a second, and the elapsed time of a recording takes one of those commits. */
const REFRESHES_PER_SECOND = 9;
const SILENCE_CHECK_INTERVAL_MS = 250;
/** Data that returns after this long belongs to a new outing, with new peaks. */
const PEAK_RESET_SILENCE_MS = 30 * 60_000;

export type GaugeState = 'normal' | 'warning' | 'alert' | 'sensorFault';

export interface Gauge {
  /** In the channel's stored unit. Null unless the connection is Live. */
  value: number | null;
  peak: number | null;
  state: GaugeState;
}

export interface LiveGaugesState {
  gauges: Record<ChannelKey, Gauge>;
  faultFlags: number | null;
}

/** What the dashboard and the companion displays show. Frames refresh it at most 9 times a second. */
export interface LiveGauges {
  store: StoreApi<LiveGaugesState>;
  resetPeaks: () => void;
}

interface Dependencies extends Pick<Services, 'clock'> {
  alertMonitor: AlertMonitor;
  connection: Pick<Connection, 'store'>;
  preferences: Preferences;
  telemetry: LiveTelemetry;
}

function getRefreshIndex(timeMs: number): number {
  return Math.floor((timeMs * REFRESHES_PER_SECOND) / 1_000);
}

function getAbnormalStates(
  values: TelemetryValues,
  settings: AlertSettings,
  activeAlerts: ActiveAlert[],
): Partial<Record<ChannelKey, GaugeState>> {
  const states: Partial<Record<ChannelKey, GaugeState>> = {};
  for (const channelKey of ALERT_CHANNEL_KEYS) {
    const value = values[channelKey];
    const { isEnabled, threshold } = settings.rules[channelKey];
    const { warningMargin } = ALERT_RULES[channelKey];
    if (value === null || !isEnabled) continue;
    if (activeAlerts.some((alert) => alert.channel === channelKey)) states[channelKey] = 'alert';
    else if (warningMargin !== null && value >= threshold - warningMargin) states[channelKey] = 'warning';
  }
  for (const channelKey of getFaultedChannelKeys(values.faultFlags ?? 0)) states[channelKey] = 'sensorFault';
  return states;
}

export function createLiveGauges({
  alertMonitor,
  clock,
  connection,
  preferences,
  telemetry,
}: Dependencies): LiveGauges {
  let peakTracker = createPeakTracker();
  let lastRefreshTimeMs = -Infinity;

  function buildState(values: TelemetryValues): LiveGaugesState {
    const states = getAbnormalStates(
      values,
      preferences.store.getState().alertSettings,
      alertMonitor.store.getState().activeAlerts,
    );
    const gauges = {} as LiveGaugesState['gauges'];
    for (const key of CHANNEL_KEYS) {
      gauges[key] = { value: values[key], peak: peakTracker.getPeak(key), state: states[key] ?? 'normal' };
    }
    return { gauges, faultFlags: values.faultFlags };
  }

  const store = createStore(() => buildState(EMPTY_VALUES));
  const isLive = (): boolean => connection.store.getState().status === 'live';

  function refreshGauges(timeMs: number): void {
    lastRefreshTimeMs = timeMs;
    const values = isLive() ? telemetry.getValues(timeMs) : EMPTY_VALUES;
    peakTracker.addValues(values, timeMs);
    store.setState(buildState(values));
  }

  function refreshGaugesIfDue(timeMs: number): void {
    if (getRefreshIndex(timeMs) > getRefreshIndex(lastRefreshTimeMs) && isLive()) refreshGauges(timeMs);
  }

  function resetPeaks(): void {
    peakTracker = createPeakTracker();
    refreshGauges(clock.getMonotonicMs());
  }

  telemetry.subscribeBeforeFrames((timeMs) => {
    if (timeMs - (telemetry.getLastFrameTimeMs() ?? timeMs) >= PEAK_RESET_SILENCE_MS) resetPeaks();
  });
  telemetry.subscribeToFrames(refreshGaugesIfDue);
  clock.startInterval(() => refreshGaugesIfDue(clock.getMonotonicMs()), SILENCE_CHECK_INTERVAL_MS);
  connection.store.subscribe((state, previousState) => {
    if (state.rememberedInterface?.id !== previousState.rememberedInterface?.id) resetPeaks();
    else if (state.status !== previousState.status) refreshGauges(clock.getMonotonicMs());
  });

  return { store, resetPeaks };
}
