import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimer } from '../../services/clock';
import type { Services } from '../../services/services';
import type { Alarm } from './alarm';
import type { AlertSignals } from './alertSignals';

export const TEST_ALERT_TITLE = 'Test alert';
const TEST_ALERT_DURATION_MS = 5_000;

/** Exercises the notification, the watch haptic, the banner and the alarm tone, and stores no event. */
export interface TestAlert {
  store: StoreApi<{ isActive: boolean }>;
  sendTestAlert: () => void;
}

interface Dependencies extends Pick<Services, 'clock' | 'createUuid'> {
  alarm: Alarm;
  alertSignals: AlertSignals;
}

export function createTestAlert({ alarm, alertSignals, clock, createUuid }: Dependencies): TestAlert {
  const store = createStore(() => ({ isActive: false }));
  let cancelEndTimer: CancelTimer | undefined;

  function endTestAlert(): void {
    alarm.removeCause('test');
    store.setState({ isActive: false });
  }

  return {
    store,
    sendTestAlert() {
      alertSignals.sendSignal({
        id: createUuid(),
        title: TEST_ALERT_TITLE,
        body: 'This is how an engine alert reaches you.',
      });
      alarm.addCause('test');
      store.setState({ isActive: true });
      cancelEndTimer?.();
      cancelEndTimer = clock.startTimeout(endTestAlert, TEST_ALERT_DURATION_MS);
    },
  };
}
