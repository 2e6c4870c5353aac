import { createAlertEvaluator, type AlertEvaluator } from '@engine-telemetry/core/alerts/alertEvaluator';
import {
  ALERT_CHANNEL_KEYS,
  type AlertChannelKey,
  type AlertEvent,
} from '@engine-telemetry/core/alerts/alertEvent';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEventChannel, type Subscribe } from '../../services/eventChannel';
import type { Services } from '../../services/services';
import type { Connection } from '../connection/connection';
import type { Preferences } from '../preferences/preferences';
import type { LiveTelemetry } from '../telemetry/liveTelemetry';
import type { Alarm } from './alarm';
import type { OilPressureSensor } from './oilPressureSensor';

export interface ActiveAlert extends Pick<AlertEvent, 'id' | 'channel' | 'value' | 'threshold'> {
  firedTimeMs: number;
}

/** Evaluates every rule on every frame. */
export interface AlertMonitor {
  /** The alerts that have fired and not re-armed, newest first. */
  store: StoreApi<{ activeAlerts: ActiveAlert[] }>;
  subscribeToFirings: Subscribe<ActiveAlert>;
}

interface Dependencies extends Pick<Services, 'createUuid'> {
  alarm: Alarm;
  connection: Pick<Connection, 'store'>;
  oilPressureSensor: OilPressureSensor;
  preferences: Preferences;
  telemetry: LiveTelemetry;
}

function createEvaluators(telemetry: LiveTelemetry): (AlertEvaluator & { channel: AlertChannelKey })[] {
  return ALERT_CHANNEL_KEYS.map((channel) => ({
    channel,
    ...createAlertEvaluator(channel, telemetry.getValue),
  }));
}

export function createAlertMonitor({
  alarm,
  connection,
  createUuid,
  oilPressureSensor,
  preferences,
  telemetry,
}: Dependencies): AlertMonitor {
  const store = createStore<{ activeAlerts: ActiveAlert[] }>(() => ({ activeAlerts: [] }));
  const firings = createEventChannel<ActiveAlert>();
  let evaluators = createEvaluators(telemetry);

  function fireAlert(alert: ActiveAlert): void {
    store.setState(({ activeAlerts }) => ({ activeAlerts: [alert, ...activeAlerts] }));
    alarm.addCause(alert.channel);
    firings.emitEvent(alert);
  }

  function clearAlert(channel: AlertChannelKey): void {
    store.setState(({ activeAlerts }) => ({
      activeAlerts: activeAlerts.filter((alert) => alert.channel !== channel),
    }));
    alarm.removeCause(channel);
  }

  telemetry.subscribeToFrames((timeMs) => {
    const { alertSettings } = preferences.store.getState();
    for (const { channel, evaluateRule } of evaluators) {
      if (channel === 'oilPress' && !oilPressureSensor.detectSensor(timeMs)) continue;
      const transition = evaluateRule(alertSettings, timeMs);
      if (transition === null) continue;
      if (transition.kind === 'rearmed') {
        clearAlert(channel);
      } else {
        fireAlert({
          id: createUuid(),
          channel,
          value: transition.value,
          threshold: transition.threshold,
          firedTimeMs: timeMs,
        });
      }
    }
    // A channel without a value has no banner that could silence its alarm.
    for (const { channel } of store.getState().activeAlerts) {
      if (telemetry.getValue(channel, timeMs) === null) alarm.removeCause(channel);
    }
  });

  connection.store.subscribe((state, previousState) => {
    if (state.status !== 'live' && previousState.status === 'live') alarm.silenceAlarm();
    // Another interface is another engine.
    if (state.rememberedInterface?.id !== previousState.rememberedInterface?.id) {
      evaluators = createEvaluators(telemetry);
      ALERT_CHANNEL_KEYS.forEach(clearAlert);
    }
  });

  return { store, subscribeToFirings: firings.subscribe };
}
