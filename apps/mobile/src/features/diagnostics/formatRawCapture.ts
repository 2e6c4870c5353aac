import type { RawNotification } from '../connection/notificationHistory';

function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns CSV with one row per notification, timed from the first. The replay command reads this format. */
export function formatRawCapture(notifications: RawNotification[]): string {
  const startTimeMs = notifications[0]?.timeMs ?? 0;
  const rows = notifications.map(
    ({ timeMs, bytes }) => `${Math.round(timeMs - startTimeMs)},${formatHex(bytes)}\n`,
  );
  return `t_ms,hex\n${rows.join('')}`;
}
