import { openDatabase, type Database } from '../database/database';
import { createRepositories, type Repositories } from '../database/repositories';
import { createAccountSession, type AccountSession } from '../features/account/accountSession';
import { startAlertRuntime, type AlertRuntime } from '../features/alerts/alertRuntime';
import { startCompanions } from '../features/companions/startCompanions';
import { superviseBackgroundService } from '../features/companions/superviseBackgroundService';
import { createConnection, type Connection } from '../features/connection/connection';
import { startMonitoring } from '../features/monitoring/startMonitoring';
import { createParkedLock, type ParkedLock } from '../features/parkedLock/parkedLock';
import { loadPreferences, type Preferences } from '../features/preferences/preferences';
import { startRecordingRuntime, type RecordingRuntime } from '../features/recording/recordingRuntime';
import { createDriveDownloader, type DriveDownloader } from '../features/sync/engine/driveDownloader';
import { createSyncEngine, type SyncEngine } from '../features/sync/engine/syncEngine';
import { createLiveGauges, type LiveGauges } from '../features/telemetry/liveGauges';
import { createLiveTelemetry, type LiveTelemetry } from '../features/telemetry/liveTelemetry';
import type { Services } from '../services/services';

/** The objects that live as long as the process and work with no screen mounted. */
export interface AppRuntime extends Repositories, AlertRuntime, RecordingRuntime {
  database: Database;
  preferences: Preferences;
  telemetry: LiveTelemetry;
  parkedLock: ParkedLock;
  connection: Connection;
  liveGauges: LiveGauges;
  accountSession: AccountSession;
  syncEngine: SyncEngine;
  driveDownloader: DriveDownloader;
}

export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const database = await openDatabase(await services.openSqlDatabase());
  const repositories = createRepositories(database);
  const preferences = await loadPreferences(repositories.preferenceRepository);
  const telemetry = createLiveTelemetry();
  const parkedLock = createParkedLock({ clock: services.clock, telemetry });
  const baseRuntime = { ...repositories, database, preferences, telemetry, parkedLock };
  const dependencies = { ...services, ...baseRuntime };

  const connection = await createConnection(dependencies);
  const recording = startRecordingRuntime({ ...dependencies, connection });
  const alerts = startAlertRuntime({ ...dependencies, ...recording, connection });
  const liveGauges = createLiveGauges({ ...dependencies, ...alerts, connection });

  const accountSession = createAccountSession(dependencies);
  const syncEngine = createSyncEngine({ ...dependencies, accountSession });
  const driveDownloader = createDriveDownloader({ ...dependencies, accountSession });

  const runtime = {
    ...baseRuntime,
    ...recording,
    ...alerts,
    connection,
    liveGauges,
    accountSession,
    syncEngine,
    driveDownloader,
  };
  startMonitoring({ ...services, ...runtime });
  startCompanions({ ...services, ...runtime });
  superviseBackgroundService({ ...services, ...runtime });
  return runtime;
}
