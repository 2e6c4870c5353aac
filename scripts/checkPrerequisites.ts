/** Fails within seconds, with the fix, when the test suite would otherwise fail after minutes. */
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
} from '../apps/server/dev/databaseAdministration';
import { findChromium } from './findChromium';

async function checkPrerequisites(): Promise<void> {
  findChromium();
  await createDatabaseIfMissing(getDevelopmentDatabaseUrl());
}

checkPrerequisites().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
