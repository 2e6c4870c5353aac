import { createNodeServices, type NodeServices } from '../../dev/nodeServices';
import { openDatabase } from '../../src/database/database';
import { createPreferenceRepository } from '../../src/database/preferenceRepository';
import type { PreferenceValues } from '../../src/features/preferences/preferenceSchema';
import { createAppRuntime, type AppRuntime } from '../../src/runtime/appRuntime';

export interface TestApp {
  services: NodeServices;
  runtime: AppRuntime;
}

export interface RuntimeOptions {
  services?: NodeServices;
  preferences?: Partial<PreferenceValues>;
}

/**
 * Starts the app's runtime without a screen, past the first-launch steps unless `preferences` says otherwise.
 * For a restart, pass `services: createNodeServices({ sqlDatabase: previous.services.sqlDatabase })`.
 */
export async function startTestRuntime({
  services = createNodeServices(),
  preferences = {},
}: RuntimeOptions = {}): Promise<TestApp> {
  const database = await openDatabase(services.sqlDatabase);
  await createPreferenceRepository(database).writePreferences({
    safetyAcknowledged: true,
    hasCompletedSetup: true,
    ...preferences,
  });
  return { services, runtime: await createAppRuntime(services) };
}
