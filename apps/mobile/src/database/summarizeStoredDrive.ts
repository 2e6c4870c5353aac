import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import { summarizeDrive } from '@engine-telemetry/core/drives/summarizeDrive';

import type { Services } from '../services/services';
import type { DriveRepository } from './driveRepository';

interface Dependencies extends Pick<Services, 'clock'> {
  driveRepository: DriveRepository;
}

/** Computes a drive's summary and overview from the samples on this phone. */
export function summarizeStoredDrive(
  { clock, driveRepository }: Dependencies,
  { id, sampleCount }: Pick<Drive, 'id' | 'sampleCount'>,
  alertEvents: AlertEvent[],
): ReturnType<typeof summarizeDrive> {
  const readChunks = driveRepository.createChunkReader(id);
  return summarizeDrive({ sampleCount, readChunks, alertEvents, yieldToEventLoop: clock.yieldToEventLoop });
}
