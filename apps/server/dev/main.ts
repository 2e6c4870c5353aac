/** The dev entry point: the real server on a seeded database, with a mailer that prints each message. */
import { createApp } from '../src/app';
import { systemClock } from '../src/clock';
import { readConfig } from '../src/config';
import { openDatabase } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { allowPreviewOrigins } from './allowPreviewOrigins';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './databaseAdministration';
import { createFakeMailer } from './fakeMailer';
import { MECHANIC_EMAIL, OWNER_EMAIL, SEED_PASSWORD, seedDatabase } from './seedDatabase';

async function runDevelopmentServer(): Promise<void> {
  const config = readConfig({
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  await createDatabaseIfMissing(config.databaseUrl);
  const database = openDatabase(config, (error) =>
    console.warn(`A database connection was lost: ${error.message}`),
  );
  await migrateDatabase(database);
  await seedDatabase(database, systemClock.getEpochMs());

  const mailer = createFakeMailer(({ to, subject, text }) =>
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`),
  );
  const app = await createApp({ database, mailer, clock: systemClock, config });
  await allowPreviewOrigins(app);
  await app.listen({ host: config.host, port: config.port });
  console.log(`Server and web dashboard: ${config.publicUrl}`);
  console.log(`Sign in as ${OWNER_EMAIL} or ${MECHANIC_EMAIL} with the password "${SEED_PASSWORD}".`);
}

runDevelopmentServer().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
