/** `npm run dev`: runs the phone preview and, when PostgreSQL answers, the server with the web dashboard. */
import concurrently from 'concurrently';

import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
} from '../apps/server/dev/databaseAdministration';

const previewPort = process.env.PREVIEW_PORT ?? '8081';
const serverUrl = process.env.PUBLIC_URL ?? `http://localhost:${process.env.PORT ?? '3000'}`;

const SERVER_COMMANDS = [
  { name: 'server', command: 'tsx watch --clear-screen=false apps/server/dev/main.ts' },
  { name: 'web', command: 'npm run --silent build --workspace apps/web -- --watch --logLevel warn' },
];

async function prepareDatabase(): Promise<boolean> {
  try {
    await createDatabaseIfMissing(getDevelopmentDatabaseUrl());
    return true;
  } catch (error) {
    console.error((error as Error).message);
    return false;
  }
}

async function startDevelopment(): Promise<void> {
  const hasDatabase = await prepareDatabase();
  const phoneCommand = {
    name: 'phone',
    command: `expo start dev --port ${previewPort}`,
    cwd: 'apps/mobile',
    // Offline mode skips the Expo CLI's requests to its hosted services, none of which this project uses.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SERVER_URL: hasDatabase ? serverUrl : '',
    },
  };

  console.log(`\nPhone app preview:        http://localhost:${previewPort}`);
  console.log(
    `Server and web dashboard: ${hasDatabase ? serverUrl : 'not started; the phone app uses in-memory accounts and sync'}\n`,
  );
  await concurrently(hasDatabase ? [phoneCommand, ...SERVER_COMMANDS] : [phoneCommand], {
    killOthersOn: ['failure', 'success'],
  }).result;
}

// concurrently has already printed the failed command's output.
startDevelopment().catch(() => {
  process.exitCode = 1;
});
