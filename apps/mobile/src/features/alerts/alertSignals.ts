import { createEventChannel, type Subscribe } from '../../services/eventChannel';
import type { AlertNotification } from '../../services/notifier';
import type { Services } from '../../services/services';

export interface AlertSignal extends AlertNotification {
  id: string;
}

/** Gets the driver's attention once: a notification on the phone, and an event for the watch's haptic. */
export interface AlertSignals {
  sendSignal: (signal: AlertSignal) => void;
  subscribeToSignals: Subscribe<AlertSignal>;
}

export function createAlertSignals({
  notifier,
  reportError,
}: Pick<Services, 'notifier' | 'reportError'>): AlertSignals {
  const signals = createEventChannel<AlertSignal>();
  return {
    subscribeToSignals: signals.subscribe,
    sendSignal(signal) {
      notifier
        .showNotification({ title: signal.title, body: signal.body })
        .catch((error: unknown) => reportError('showNotification', error));
      signals.emitEvent(signal);
    },
  };
}
