/** Fails within seconds, with the fix, when the test suite would otherwise fail after minutes. */
import { dropDatabase } from '../apps/server/dev/databaseAdministration';
import { createTemporaryDatabase } from '../apps/server/test/temporaryDatabase';
import { findChromium } from './findChromium';

async function checkPrerequisites(): Promise<void> {
  findChromium();
  await dropDatabase(await createTemporaryDatabase());
}

checkPrerequisites().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
