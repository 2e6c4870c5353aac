import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../../services/sqlDatabase';

export async function openExpoSqlDatabase(fileName: string): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) => (await database.runAsync(sql, parameters)).changes,
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
