/**
 * Stores one event for each firing. An alert fires again only after it has re-armed, so a drive that starts
 * during an alert gets no event. That drive is given the ongoing alert instead, or it would report no problem.
 */
import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';
import { isBeyondThreshold } from '@engine-telemetry/core/alerts/alertRules';
import { roundToStoredPrecision } from '@engine-telemetry/core/telemetry/channels';

import type { AlertEventRepository } from '../../database/alertEventRepository';
import type { Services } from '../../services/services';
import type { Recorder } from '../recording/recorder';
import type { LiveTelemetry } from '../telemetry/liveTelemetry';
import type { ActiveAlert, AlertMonitor } from './alertMonitor';

interface Dependencies extends Pick<Services, 'clock' | 'reportError'> {
  alertEventRepository: AlertEventRepository;
  alertMonitor: AlertMonitor;
  recorder: Recorder;
  telemetry: LiveTelemetry;
}

export function startAlertRecording(dependencies: Dependencies): void {
  const { alertEventRepository, alertMonitor, clock, recorder, reportError, telemetry } = dependencies;
  const lastDriveIdByAlert = new WeakMap<ActiveAlert, string>();

  function createEvent({ id, channel, value, threshold }: ActiveAlert): Omit<AlertEvent, 'elapsedMs'> {
    return { id, channel, value: roundToStoredPrecision(channel, value), threshold, at: clock.getEpochMs() };
  }

  function storeEvent(alert: ActiveAlert): void {
    const position = recorder.getDrivePosition(alert.firedTimeMs);
    if (position === null) {
      alertEventRepository
        .saveAlertEvent({ ...createEvent(alert), driveId: null, elapsedMs: null })
        .catch((error: unknown) => reportError('saveAlertEvent', error));
      return;
    }
    lastDriveIdByAlert.set(alert, position.driveId);
    recorder.addAlertEvent({ ...createEvent(alert), elapsedMs: position.elapsedMs });
  }

  function addAlertToLaterDrive(alert: ActiveAlert, timeMs: number): void {
    const position = recorder.getDrivePosition(timeMs);
    if (position === null || position.driveId === lastDriveIdByAlert.get(alert)) return;
    const value = telemetry.getValue(alert.channel, timeMs);
    if (value === null || !isBeyondThreshold(alert.channel, value, alert.threshold)) return;

    lastDriveIdByAlert.set(alert, position.driveId);
    recorder.addOngoingAlert({ ...createEvent({ ...alert, value }), elapsedMs: position.elapsedMs });
  }

  alertMonitor.subscribeToFirings(storeEvent);
  telemetry.subscribeToFrames((timeMs) => {
    for (const alert of alertMonitor.store.getState().activeAlerts) addAlertToLaterDrive(alert, timeMs);
  });
}
