import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';

import type { SqlDatabase } from '../services/sqlDatabase';
import type { Database } from './database';

/** `driveId` and `elapsedMs` are null when the alert fired while nothing was being recorded. */
export type StoredAlertEvent = Omit<AlertEvent, 'elapsedMs'> & {
  driveId: string | null;
  elapsedMs: number | null;
};

export interface AlertEventRepository {
  saveAlertEvent: (event: StoredAlertEvent) => Promise<void>;
  listAlertEvents: (driveId: string) => Promise<AlertEvent[]>;
}

export async function insertAlertEvent(transaction: SqlDatabase, event: StoredAlertEvent): Promise<void> {
  await transaction.runStatement(
    'REPLACE INTO alert_events (id, drive_id, elapsed_ms, channel, value, threshold, at) VALUES (?, ?, ?, ?, ?, ?, ?)',
    [event.id, event.driveId, event.elapsedMs, event.channel, event.value, event.threshold, event.at],
  );
}

export function createAlertEventRepository(database: Database): AlertEventRepository {
  return {
    saveAlertEvent: (event) =>
      database.runTransaction(['alert_events'], (transaction) => insertAlertEvent(transaction, event)),
    listAlertEvents: (driveId) =>
      database.selectRows<AlertEvent>(
        `SELECT id, channel, value, threshold, at, elapsed_ms AS elapsedMs
         FROM alert_events WHERE drive_id = ? ORDER BY elapsed_ms`,
        [driveId],
      ),
  };
}
