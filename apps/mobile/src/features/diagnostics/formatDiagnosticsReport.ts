import { formatFullDateTime } from '@engine-telemetry/core/format/dates';

import type { ConnectionFailure, DiagnosticsSnapshot } from '../connection/connectionDiagnostics';
import type { ConnectionState } from '../connection/connectionState';
import { describeConnection } from '../connection/connectionText';
import { formatRssi } from '../connection/signalStrength';
import { ADAPTER_STATE_LABELS, FAILURE_LABELS, PERMISSION_LABELS } from './diagnosticsText';

export interface DiagnosticsState extends ConnectionState, DiagnosticsSnapshot {
  rssiDbm: number | null;
}

interface ReportContext {
  createdAt: number;
  /** The app and operating system versions. */
  versionText: string;
}

function formatFailure({ code, detail, occurredAt }: ConnectionFailure): string {
  return [FAILURE_LABELS[code], detail, formatFullDateTime(occurredAt)].filter(Boolean).join(' | ');
}

export function formatDiagnosticsReport(state: DiagnosticsState, context: ReportContext): string {
  const { rememberedInterface, rssiDbm, lastError } = state;
  return [
    'Engine Telemetry diagnostics',
    `Time: ${formatFullDateTime(context.createdAt)}`,
    `Version: ${context.versionText}`,
    `Status: ${describeConnection(state).title}`,
    `Adapter: ${ADAPTER_STATE_LABELS[state.adapterState]}`,
    `Permission: ${PERMISSION_LABELS[state.permission]}`,
    `Remembered device: ${rememberedInterface?.id ?? 'None'}`,
    `Device name: ${rememberedInterface?.displayName ?? 'None'}`,
    `Profile: ${state.profileName ?? 'Unknown'}`,
    `Speed correction: ${rememberedInterface?.scales.usesAlternativeSpeedScale ? 'On' : 'Off'}`,
    `Throttle correction: ${rememberedInterface?.scales.usesAlternativeTpsScale ? 'On' : 'Off'}`,
    `Signal: ${rssiDbm === null ? 'Not connected' : formatRssi(rssiDbm)}`,
    `Frames per second: ${state.framesPerSecond}`,
    `Decode errors: ${state.decodeErrorCount}`,
    `Reconnects: ${state.reconnectCount}`,
    `Last error: ${lastError === null ? 'None' : formatFailure(lastError)}`,
  ].join('\n');
}
