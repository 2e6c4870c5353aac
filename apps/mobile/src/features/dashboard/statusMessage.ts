import { getFaultNames } from '@engine-telemetry/core/telemetry/faultFlags';

import type { ConnectionState } from '../connection/connectionState';

export interface StatusMessage {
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

/** Returns the most important condition to show in the title's position, or null when all is well. */
export function getStatusMessage({
  connection,
  faultFlags,
  isRecording,
  secondsUntilRetry,
}: DashboardStatus): StatusMessage | null {
  if (connection.permission === 'denied') return createWarning('Bluetooth not allowed', 'Tap to allow it');
  if (connection.adapterState === 'off') return createWarning('Bluetooth is off', 'Turn it on to reconnect');
  if (connection.hint === 'noBytes')
    return createWarning('No engine data', 'Is the ignition on? Tap for help');
  if (connection.hint === 'invalidBytes')
    return createWarning("Can't read the data", 'Check the ECU. Tap for help');

  switch (connection.status) {
    case 'idle':
      return createWarning('Not connected', 'Tap to connect');
    case 'scanning':
    case 'connecting':
      return { title: 'Finding your car', detail: 'Turn the ignition on', isWarning: false };
    case 'lost':
      return createWarning(
        secondsUntilRetry === null ? 'Trying again' : `Trying again in ${secondsUntilRetry} s`,
        isRecording ? 'The drive keeps recording' : 'No alerts until data is back',
      );
    case 'live':
      return faultFlags
        ? createWarning('Check engine', getFaultNames(faultFlags).join(', ') || 'The ECU reports a fault')
        : null;
  }
}
