import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { DriveOverview } from '@engine-telemetry/core/drives/driveOverview';
import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';

import type { Repositories } from '../../database/repositories';
import { summarizeStoredDrive } from '../../database/summarizeStoredDrive';
import type { Clock } from '../../services/clock';

/** Reads what Drive detail shows first. A damaged overview is computed again from the samples, and stored. */
export async function readDriveOverview(
  { driveRepository, alertEventRepository }: Pick<Repositories, 'driveRepository' | 'alertEventRepository'>,
  clock: Clock,
  { id, sampleCount }: Pick<Drive, 'id' | 'sampleCount'>,
): Promise<{ overview: DriveOverview; alertEvents: AlertEvent[] }> {
  const alertEvents = await alertEventRepository.listAlertEvents(id);
  const overview = await driveRepository.readOverview(id);
  if (overview !== null) return { overview, alertEvents };

  const result = await summarizeStoredDrive({ clock, driveRepository }, { id, sampleCount }, alertEvents);
  await driveRepository.restoreOverview(id, result);
  return { overview: result.overview, alertEvents };
}
