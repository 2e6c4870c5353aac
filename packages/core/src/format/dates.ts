/** Formats Unix timestamps in milliseconds, in the device's time zone and in English like the other text. */
import { DateTime } from 'luxon';

import { formatCount } from './numbers';

function toDateTime(epochMs: number): DateTime {
  return DateTime.fromMillis(epochMs, { locale: 'en-US' });
}

function getRelativeDayName(epochMs: number, nowEpochMs: number): string | null {
  const time = toDateTime(epochMs);
  const now = toDateTime(nowEpochMs);
  if (time.hasSame(now, 'day')) return 'Today';
  return time.hasSame(now.minus({ days: 1 }), 'day') ? 'Yesterday' : null;
}

/** "14:20" */
export function formatTimeOfDay(epochMs: number): string {
  return toDateTime(epochMs).toFormat('HH:mm');
}

/** "3 January", with the year when it differs from that of `nowEpochMs`. */
export function formatDate(epochMs: number, nowEpochMs: number): string {
  const time = toDateTime(epochMs);
  return time.toFormat(time.year === toDateTime(nowEpochMs).year ? 'd LLLL' : 'd LLLL yyyy');
}

/** "Today", "Yesterday" or "Sun 3 January". */
export function formatDayHeading(epochMs: number, nowEpochMs: number): string {
  return (
    getRelativeDayName(epochMs, nowEpochMs) ??
    `${toDateTime(epochMs).toFormat('ccc')} ${formatDate(epochMs, nowEpochMs)}`
  );
}

/** "today", "yesterday" or "3 January", for use inside a sentence. */
export function formatDayInline(epochMs: number, nowEpochMs: number): string {
  return getRelativeDayName(epochMs, nowEpochMs)?.toLowerCase() ?? formatDate(epochMs, nowEpochMs);
}

/** "Today 14:20" or "3 January 14:20". */
export function formatDayAndTime(epochMs: number, nowEpochMs: number): string {
  return `${getRelativeDayName(epochMs, nowEpochMs) ?? formatDate(epochMs, nowEpochMs)} ${formatTimeOfDay(epochMs)}`;
}

/** "Fri 8 January 2027, 14:20" */
export function formatFullDateTime(epochMs: number): string {
  return toDateTime(epochMs).toFormat('ccc d LLLL yyyy, HH:mm');
}

/** "2027-01-08-1420" */
export function formatFileTimestamp(epochMs: number): string {
  return toDateTime(epochMs).toFormat('yyyy-LL-dd-HHmm');
}

/** "just now", "2 minutes ago", "3 hours ago", and the day from 24 hours. */
export function formatTimeAgo(epochMs: number, nowEpochMs: number): string {
  const minutes = Math.floor((nowEpochMs - epochMs) / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${formatCount(minutes, 'minute')} ago`;
  if (minutes < 24 * 60) return `${formatCount(Math.floor(minutes / 60), 'hour')} ago`;
  return formatDayInline(epochMs, nowEpochMs);
}
