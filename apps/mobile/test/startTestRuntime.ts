import { createNodeServices } from '../dev/nodeServices';
import { openDatabase } from '../src/database/database';
import { createPreferenceRepository } from '../src/database/preferenceRepository';
import { createAppRuntime } from '../src/runtime/appRuntime';

/**
 * Starts the app's runtime without a screen, past the first-launch steps unless `preferences` says otherwise.
 * For a restart, pass `services: createNodeServices({ sqlDatabase: previous.services.sqlDatabase })`.
 */
export async function startTestRuntime({ services = createNodeServices(), preferences = {} } = {}) {
  const database = await openDatabase(services.sqlDatabase);
  await createPreferenceRepository(database).writePreferences({
    safetyAcknowledged: true,
    hasCompletedSetup: true,
    ...preferences,
  });
  return { services, runtime: await createAppRuntime(services) };
}
