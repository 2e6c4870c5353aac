import { DateTime } from 'luxon';

/** Names a drive after the local time of day at which it started. */
export function getDefaultDriveName(startedAt: number): string {
  const { hour } = DateTime.fromMillis(startedAt);
  if (hour < 5 || hour >= 22) return 'Night drive';
  if (hour < 12) return 'Morning drive';
  return hour < 18 ? 'Afternoon drive' : 'Evening drive';
}
