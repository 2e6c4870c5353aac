import type { AlertEventRepository } from '../../database/alertEventRepository';
import type { InterfaceRepository } from '../../database/interfaceRepository';
import type { Services } from '../../services/services';
import type { Connection } from '../connection/connection';
import type { ParkedLock } from '../parkedLock/parkedLock';
import type { Preferences } from '../preferences/preferences';
import type { Recorder } from '../recording/recorder';
import type { LiveTelemetry } from '../telemetry/liveTelemetry';
import { createAlarm, type Alarm } from './alarm';
import { startAlertDelivery } from './alertDelivery';
import { createAlertMonitor, type AlertMonitor } from './alertMonitor';
import { startAlertRecording } from './alertRecording';
import { createAlertSignals, type AlertSignals } from './alertSignals';
import { startDataLossWarning } from './dataLossWarning';
import { startNotificationPrompt } from './notificationPrompt';
import { createOilPressureSensor } from './oilPressureSensor';
import { createTestAlert, type TestAlert } from './testAlert';

export interface AlertRuntime {
  alarm: Alarm;
  alertMonitor: AlertMonitor;
  alertSignals: AlertSignals;
  testAlert: TestAlert;
}

interface Dependencies extends Pick<
  Services,
  'alarmPlayer' | 'appLifecycle' | 'clock' | 'createUuid' | 'notifier' | 'reportError'
> {
  alertEventRepository: AlertEventRepository;
  connection: Pick<Connection, 'store'>;
  interfaceRepository: InterfaceRepository;
  parkedLock: ParkedLock;
  preferences: Preferences;
  recorder: Recorder;
  telemetry: LiveTelemetry;
}

export function startAlertRuntime(dependencies: Dependencies): AlertRuntime {
  const alarm = createAlarm(dependencies);
  const alertSignals = createAlertSignals(dependencies);
  const oilPressureSensor = createOilPressureSensor(dependencies);
  const alertMonitor = createAlertMonitor({ ...dependencies, alarm, oilPressureSensor });
  const testAlert = createTestAlert({ ...dependencies, alarm, alertSignals });
  startAlertDelivery({ ...dependencies, alertMonitor, alertSignals });
  startAlertRecording({ ...dependencies, alertMonitor });
  startDataLossWarning({ ...dependencies, alertSignals });
  startNotificationPrompt(dependencies);
  return { alarm, alertMonitor, alertSignals, testAlert };
}
