import type { Preferences } from '../preferences/preferences';
import type { AlertMonitor } from './alertMonitor';
import type { AlertSignals } from './alertSignals';
import { formatAlertBody, formatAlertTitle } from './alertText';

interface Dependencies {
  alertMonitor: AlertMonitor;
  alertSignals: AlertSignals;
  preferences: Preferences;
}

/** Sends one signal for each firing. */
export function startAlertDelivery({ alertMonitor, alertSignals, preferences }: Dependencies): void {
  alertMonitor.subscribeToFirings(({ id, channel, value, threshold }) => {
    const { units } = preferences.store.getState();
    alertSignals.sendSignal({
      id,
      title: formatAlertTitle(channel, value, units),
      body: formatAlertBody(channel, threshold, units),
    });
  });
}
