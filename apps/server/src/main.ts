import closeWithGrace from 'close-with-grace';

import { createApp } from './app';
import { systemClock } from './clock';
import { ConfigError, readProductionConfig } from './config';
import { openDatabase } from './database/database';
import { deleteExpiredRows } from './database/deleteExpiredRows';
import { migrateDatabase } from './database/migrateDatabase';
import { HOUR_MS } from './durations';
import { createSmtpMailer } from './mail/smtpMailer';

/** Equals Fastify's hook timeout, after which `app.close()` ends the requests in progress. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runServer(): Promise<void> {
  const config = readProductionConfig(process.env);
  const database = openDatabase(config, (error) =>
    app.log.warn({ err: error }, 'A database connection was lost'),
  );
  const app = await createApp({ database, mailer: createSmtpMailer(config), clock: systemClock, config });
  await migrateDatabase(database);

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database, systemClock.getEpochMs()).catch((error: unknown) =>
      app.log.warn({ err: error }, 'Deleting expired rows failed'),
    );
  }, HOUR_MS);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
    if (err === undefined) app.log.info({ signal }, 'Shutting down');
    else app.log.fatal({ err }, 'Shutting down after an uncaught error');
    clearInterval(cleanupTimer);
    await app.close();
    await database.destroy();
  });

  await app.listen({ host: config.host, port: config.port });
}

runServer().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
