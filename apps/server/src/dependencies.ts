import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  config: Config;
}
