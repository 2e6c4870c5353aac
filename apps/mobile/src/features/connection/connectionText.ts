import type { ConnectionHint } from './connectionState';

export const CONNECTION_HINTS: Record<ConnectionHint, { title: string; message: string }> = {
  noBytes: {
    title: 'Connected, but no engine data',
    message: 'Turn the ignition on, and check that the ECU’s serial protocol is switched on.',
  },
  invalidBytes: {
    title: 'The data can’t be read',
    message: 'Set the ECU to “ECUMASTER serial protocol” and the interface to 19200 baud.',
  },
};
