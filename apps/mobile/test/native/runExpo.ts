import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Metro caches inlined variables below TMPDIR. A cache of its own keeps the test values out of real builds. */
const CACHE_DIRECTORY = path.join(os.tmpdir(), 'engine-telemetry-native-cache');

/** Every build variable is set, so neither the shell nor a .env file affects a result. */
const BUILD_ENVIRONMENT = {
  APP_BUNDLE_ID: 'org.example.telemetry',
  APPLE_TEAM_ID: 'ABCDE12345',
  EXPO_PUBLIC_SERVER_URL: 'https://server.invalid',
  EXPO_PUBLIC_MAP_STYLE_URL_DARK: 'https://maps.invalid/dark',
  EXPO_PUBLIC_MAP_STYLE_URL_LIGHT: 'https://maps.invalid/light',
  EXPO_PUBLIC_NEW_RELIC_IOS_TOKEN: '',
  EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN: '',
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  LOG_EVENTS: path.join(CACHE_DIRECTORY, 'expo.log'),
  NODE_ENV: 'production',
  TMPDIR: CACHE_DIRECTORY,
} as const;

interface RunOptions {
  directory?: string;
  environment?: Record<string, string>;
}

async function runScript(
  scriptName: string,
  commandArguments: string[],
  { directory = PROJECT_DIRECTORY, environment = {} }: RunOptions = {},
) {
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(scriptName), ...commandArguments],
    {
      cwd: directory,
      env: { ...process.env, JEST_WORKER_ID: undefined, ...BUILD_ENVIRONMENT, ...environment },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}

export function runExpo(commandArguments: string[], options?: RunOptions) {
  return runScript('expo/bin/cli', commandArguments, options);
}

export async function runAutolinking(commandName: string, platform: string) {
  return JSON.parse(await runScript('expo/bin/autolinking', [commandName, '--platform', platform, '--json']));
}
