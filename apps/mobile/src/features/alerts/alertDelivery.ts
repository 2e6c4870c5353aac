import { roundToStoredPrecision } from '@engine-telemetry/core/telemetry/channels';

import type { AlertEventRepository } from '../../database/alertEventRepository';
import type { Services } from '../../services/services';
import type { Preferences } from '../preferences/preferences';
import type { Recorder } from '../recording/recorder';
import type { AlertMonitor } from './alertMonitor';
import type { AlertSignals } from './alertSignals';
import { formatAlertBody, formatAlertTitle } from './alertText';

interface Dependencies extends Pick<Services, 'clock' | 'reportError'> {
  alertEventRepository: AlertEventRepository;
  alertMonitor: AlertMonitor;
  alertSignals: AlertSignals;
  preferences: Preferences;
  recorder: Recorder;
}

/** Sends one signal and stores one event for each firing. A failed write does not affect the signal. */
export function startAlertDelivery({
  alertEventRepository,
  alertMonitor,
  alertSignals,
  clock,
  preferences,
  recorder,
  reportError,
}: Dependencies): void {
  alertMonitor.subscribeToFirings(({ id, channel, value, threshold, firedTimeMs }) => {
    const { units } = preferences.store.getState();
    alertSignals.sendSignal({
      id,
      title: formatAlertTitle(channel, value, units),
      body: formatAlertBody(channel, threshold, units),
    });

    const drivePosition = recorder.getDrivePosition(firedTimeMs) ?? { driveId: null, elapsedMs: null };
    alertEventRepository
      .saveAlertEvent({
        id,
        channel,
        value: roundToStoredPrecision(channel, value),
        threshold,
        at: clock.getEpochMs(),
        ...drivePosition,
      })
      .catch((error: unknown) => reportError('saveAlertEvent', error));
  });
}
