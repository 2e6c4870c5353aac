import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../dev/databaseAdministration';

/** Creates an empty database and returns its URL. The caller passes that to `dropDatabase`. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseName = `engine_telemetry_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
