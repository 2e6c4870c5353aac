import { openDatabase, type Database } from '../database/database';
import { createRepositories, type Repositories } from '../database/repositories';
import { createParkedLock, type ParkedLock } from '../features/parkedLock/parkedLock';
import { loadPreferences, type Preferences } from '../features/preferences/preferences';
import { createLiveTelemetry, type LiveTelemetry } from '../features/telemetry/liveTelemetry';
import type { Services } from '../services/services';

/** The objects that live as long as the process and work with no screen mounted. */
export interface AppRuntime extends Repositories {
  database: Database;
  preferences: Preferences;
  telemetry: LiveTelemetry;
  parkedLock: ParkedLock;
}

export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const database = await openDatabase(await services.openSqlDatabase());
  const repositories = createRepositories(database);
  const preferences = await loadPreferences(repositories.preferenceRepository);
  const telemetry = createLiveTelemetry();
  const parkedLock = createParkedLock({ clock: services.clock, telemetry });

  return { ...repositories, database, preferences, telemetry, parkedLock };
}
