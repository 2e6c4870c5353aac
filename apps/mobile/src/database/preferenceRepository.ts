import type { Database } from './database';

export interface PreferenceRepository {
  /** Resolves with every stored value by key, unvalidated. */
  readPreferences: () => Promise<Record<string, unknown>>;
  writePreferences: (values: Record<string, unknown>) => Promise<void>;
}

export function createPreferenceRepository(database: Database): PreferenceRepository {
  return {
    async readPreferences() {
      const rows = await database.selectRows<{ key: string; value: string }>(
        'SELECT key, value FROM preferences',
      );
      return Object.fromEntries(rows.map(({ key, value }): [string, unknown] => [key, JSON.parse(value)]));
    },
    writePreferences: (values) =>
      database.runTransaction(['preferences'], async (transaction) => {
        for (const [key, value] of Object.entries(values)) {
          await transaction.runStatement('REPLACE INTO preferences (key, value) VALUES (?, ?)', [
            key,
            JSON.stringify(value),
          ]);
        }
      }),
  };
}
