import { formatInteger } from '@engine-telemetry/core/format/numbers';

interface SignalLevel {
  barCount: number;
  label: string;
}

export function getSignalLevel(rssiDbm: number): SignalLevel {
  if (rssiDbm >= -60) return { barCount: 4, label: 'Strong signal' };
  if (rssiDbm >= -70) return { barCount: 3, label: 'Good signal' };
  if (rssiDbm >= -80) return { barCount: 2, label: 'Fair signal' };
  return { barCount: 1, label: 'Weak signal' };
}

export function formatRssi(rssiDbm: number): string {
  return `${formatInteger(rssiDbm)} dBm`;
}
