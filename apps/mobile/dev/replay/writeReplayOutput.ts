import { appendFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import { exportDrive } from '@engine-telemetry/core/drives/export/exportDrive';
import type { Highlight } from '@engine-telemetry/core/drives/highlights/highlight';

import type { AppRuntime } from '../../src/runtime/appRuntime';

interface DriveReport {
  sampleCount: number;
  alertEvents: Pick<AlertEvent, 'channel' | 'value' | 'elapsedMs'>[];
  highlights: Pick<Highlight, 'kind' | 'startMs' | 'endMs'>[];
}

async function writeDriveCsv(
  runtime: AppRuntime,
  { id, sampleCount }: Drive,
  filePath: string,
): Promise<void> {
  await writeFile(filePath, '');
  await exportDrive({
    format: 'csv',
    sampleCount,
    readChunks: runtime.driveRepository.createChunkReader(id),
    writeText: (text) => appendFile(filePath, text),
  });
}

async function readDriveReport(runtime: AppRuntime, { id, sampleCount }: Drive): Promise<DriveReport> {
  const alertEvents = await runtime.alertEventRepository.listAlertEvents(id);
  const overview = await runtime.driveRepository.readOverview(id);
  if (overview === null) throw new Error(`driveId ${id} has no readable overview`);
  return {
    sampleCount,
    alertEvents: alertEvents.map(({ channel, value, elapsedMs }) => ({ channel, value, elapsedMs })),
    highlights: overview.highlights.map(({ kind, startMs, endMs }) => ({ kind, startMs, endMs })),
  };
}

/** Writes `drive-1.csv`, `drive-2.csv`… in recording order, and `report.json`. */
export async function writeReplayOutput(runtime: AppRuntime, outputDirectory: string): Promise<void> {
  const newestFirst = await runtime.driveRepository.listDrives({
    vehicleId: null,
    cursor: null,
    limit: Number.MAX_SAFE_INTEGER,
  });
  const drives: DriveReport[] = [];
  for (const [index, drive] of newestFirst.reverse().entries()) {
    await writeDriveCsv(runtime, drive, path.join(outputDirectory, `drive-${index + 1}.csv`));
    drives.push(await readDriveReport(runtime, drive));
  }
  const report = { decodeErrors: runtime.connection.diagnostics.getSnapshot().decodeErrorCount, drives };
  await writeFile(path.join(outputDirectory, 'report.json'), `${JSON.stringify(report, null, 2)}\n`);
}
