import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { WEB_FIXTURE_DIRECTORY } from './webFixtureDirectory';

const MAIN_PATH = path.join(__dirname, '../src/main.ts');

export interface ServerProcess {
  url: string;
  /** Resolves with the match in the next log line that has one. */
  waitForLogLine: (pattern: RegExp) => Promise<string>;
  /** Sends `signal` and resolves with the exit code, which is null after SIGKILL. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs the production entry point in its own process, on a free loopback port. It can send no mail. */
export async function startServerProcess(databaseUrl: string): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    cwd: __dirname,
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://telemetry.example.com',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'no-reply@example.com',
      WEB_DIRECTORY: WEB_FIXTURE_DIRECTORY,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');
  const logLines = createInterface(child.stdout);

  function waitForLogLine(pattern: RegExp): Promise<string> {
    return new Promise((resolve, reject) => {
      logLines.on('line', (line) => {
        const match = pattern.exec(line);
        if (match !== null) resolve(match[0]);
      });
      logLines.once('close', () => reject(new Error(`The server exited before logging ${pattern}`)));
    });
  }

  return {
    url: await waitForLogLine(/(?<=Server listening at )[^"]+/),
    waitForLogLine,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exitEvent;
      return child.exitCode;
    },
  };
}
