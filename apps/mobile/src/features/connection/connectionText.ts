import {
  findBluetoothProblem,
  type BluetoothProblem,
  type ConnectionHint,
  type ConnectionState,
  type ConnectionStatus,
} from './connectionState';

interface Explanation {
  title: string;
  message: string;
}

interface ConnectionSummary {
  tone: 'success' | 'warning' | 'neutral';
  title: string;
  message?: string;
}

const CONNECTION_HINTS: Record<ConnectionHint, Explanation> = {
  noBytes: {
    title: 'Connected, but no engine data',
    message: "Turn the ignition on, and check that the ECU's serial protocol is switched on.",
  },
  invalidBytes: {
    title: "The data can't be read",
    message: 'Set the ECU to “ECUMASTER serial protocol” and the interface to 19200 baud.',
  },
};

export const BLUETOOTH_PROBLEMS: Record<BluetoothProblem, Explanation> = {
  unsupported: {
    title: 'This device has no Bluetooth LE',
    message: "It can't connect to a car, but you can still sign in and review drives.",
  },
  permissionDenied: {
    title: 'Bluetooth access is off',
    message: 'The app needs it to reach the interface in your car. Allow it in Settings.',
  },
  permissionRequired: {
    title: 'Allow Bluetooth access',
    message: 'The app uses it only to find your interface and read engine data.',
  },
  adapterOff: {
    title: 'Bluetooth is off',
    message: 'Turn it on, and the app carries on by itself.',
  },
};

const STATUS_SUMMARIES: Record<ConnectionStatus, ConnectionSummary> = {
  idle: { tone: 'neutral', title: 'Starting Bluetooth' },
  scanning: {
    tone: 'neutral',
    title: 'Looking for your interface',
    message: 'Turn the ignition on. It connects by itself.',
  },
  connecting: { tone: 'neutral', title: 'Waiting for engine data' },
  live: { tone: 'success', title: 'Engine data is arriving' },
  lost: {
    tone: 'warning',
    title: 'Connection lost',
    message: 'It reconnects by itself when the ignition is on and the car is in range.',
  },
};

export function describeConnection(state: ConnectionState): ConnectionSummary {
  const problem = findBluetoothProblem(state);
  if (problem !== null) return { tone: 'warning', ...BLUETOOTH_PROBLEMS[problem] };
  if (state.rememberedInterface === null) {
    return { tone: 'neutral', title: 'No interface connected', message: 'Connect one to see engine data.' };
  }
  if (state.hint !== null) return { tone: 'warning', ...CONNECTION_HINTS[state.hint] };
  return STATUS_SUMMARIES[state.status];
}
