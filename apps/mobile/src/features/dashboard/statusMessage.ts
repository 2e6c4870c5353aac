import { getFaultNames } from '@engine-telemetry/core/telemetry/faultFlags';

import type { ConnectionHint, ConnectionState } from '../connection/connectionState';

interface StatusMessage {
  title: string;
  detail: string;
  isWarning: boolean;
}

interface DashboardStatus {
  connection: ConnectionState;
  faultFlags: number | null;
  isRecording: boolean;
  /** Null while no retry is scheduled. */
  secondsUntilRetry: number | null;
}

function createWarning(title: string, detail: string): StatusMessage {
  return { title, detail, isWarning: true };
}

const HINT_MESSAGES: Record<ConnectionHint, StatusMessage> = {
  noBytes: createWarning('No engine data', 'Is the ignition on?'),
  invalidBytes: createWarning("Can't read the data", 'Tap for help'),
};

function getLostMessage({ connection, isRecording, secondsUntilRetry }: DashboardStatus): StatusMessage {
  if (connection.hint === 'invalidBytes') return HINT_MESSAGES.invalidBytes;
  const title = secondsUntilRetry === null ? 'Trying again' : `Trying again in ${secondsUntilRetry} s`;
  if (isRecording) return createWarning(title, 'The drive keeps recording');
  return createWarning(
    title,
    connection.hint === 'noBytes' ? HINT_MESSAGES.noBytes.detail : 'No alerts until data is back',
  );
}

/** Returns the most important condition to show in the title's position, or null when there is none. */
export function getStatusMessage(dashboardStatus: DashboardStatus): StatusMessage | null {
  const { connection, faultFlags } = dashboardStatus;
  if (connection.permission === 'denied') return createWarning('Bluetooth not allowed', 'Tap to allow it');
  if (connection.adapterState === 'off') return createWarning('Bluetooth is off', 'Turn it on to reconnect');

  switch (connection.status) {
    case 'idle':
      return createWarning('Not connected', 'Tap to connect');
    case 'scanning':
    case 'connecting':
      if (connection.hint !== null) return HINT_MESSAGES[connection.hint];
      return { title: 'Finding your car', detail: 'Turn the ignition on', isWarning: false };
    case 'lost':
      return getLostMessage(dashboardStatus);
    case 'live':
      return faultFlags
        ? createWarning('Check engine', getFaultNames(faultFlags).join(', ') || 'The ECU reports a fault')
        : null;
  }
}
