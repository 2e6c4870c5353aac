import type { DecodeResult } from '@engine-telemetry/core/telemetry/readings';

import { getBluetoothErrorCode, type BluetoothErrorCode } from '../../services/bluetoothAdapter';
import type { Clock } from '../../services/clock';
import type { ConnectionHint } from './connectionState';
import { createNotificationHistory, type RawNotification } from './notificationHistory';

export interface ConnectionFailure {
  code: BluetoothErrorCode | ConnectionHint;
  /** The technical message, which can contain a peripheral id. */
  detail: string | null;
  occurredAt: number;
}

/** The counts are totals since launch. */
export interface DiagnosticsSnapshot {
  /** Valid frames in each second of the last minute, oldest first. */
  frameRates: number[];
  framesPerSecond: number;
  decodeErrorCount: number;
  /** Transitions from `lost` to `live`. */
  reconnectCount: number;
  lastError: ConnectionFailure | null;
  profileName: string | null;
  hasNotifications: boolean;
}

export interface ConnectionDiagnostics {
  recordNotification: (bytes: Uint8Array, result: DecodeResult, timeMs: number) => void;
  recordProfile: (profileName: string) => void;
  recordReconnect: () => void;
  recordSilence: (hint: ConnectionHint) => void;
  recordError: (error: unknown) => void;
  /** Discards the notifications and profile of the previous interface. */
  clearInterfaceData: () => void;
  getSnapshot: () => DiagnosticsSnapshot;
  listNotifications: () => RawNotification[];
}

export function createConnectionDiagnostics(clock: Clock): ConnectionDiagnostics {
  let history = createNotificationHistory();
  let profileName: string | null = null;
  let lastError: ConnectionFailure | null = null;
  let decodeErrorCount = 0;
  let reconnectCount = 0;

  return {
    recordNotification(bytes, { frameCount, errorCount }, timeMs) {
      history.addNotification({ timeMs, bytes }, frameCount);
      decodeErrorCount += errorCount;
    },
    recordProfile(name) {
      profileName = name;
    },
    recordReconnect() {
      reconnectCount += 1;
    },
    recordSilence(hint) {
      lastError = { code: hint, detail: null, occurredAt: clock.getEpochMs() };
    },
    recordError(error) {
      const detail = error instanceof Error ? error.message : null;
      lastError = { code: getBluetoothErrorCode(error), detail, occurredAt: clock.getEpochMs() };
    },
    clearInterfaceData() {
      history = createNotificationHistory();
      profileName = null;
    },
    getSnapshot() {
      const frameRates = history.getFrameRates(clock.getMonotonicMs());
      return {
        frameRates,
        framesPerSecond: frameRates.at(-1) ?? 0,
        decodeErrorCount,
        reconnectCount,
        lastError,
        profileName,
        hasNotifications: !history.isEmpty(),
      };
    },
    listNotifications: () => history.listNotifications(),
  };
}
