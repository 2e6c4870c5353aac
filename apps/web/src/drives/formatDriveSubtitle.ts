import type { ListedDrive } from '@engine-telemetry/core/api/driveEndpoints';

/** "14:20 · Silvia S15 · Interrupted" */
export function formatDriveSubtitle(timeText: string, { vehicleName, state }: ListedDrive): string {
  return [timeText, vehicleName, state === 'interrupted' && 'Interrupted'].filter(Boolean).join(' · ');
}
