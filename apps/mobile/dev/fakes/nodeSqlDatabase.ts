import BetterSqlite3 from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '../../src/services/sqlDatabase';

/** Reports an exception of the synchronous driver as a rejection, as expo-sqlite does. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export function createNodeSqlDatabase(filePath = ':memory:'): SqlDatabase {
  const database = new BetterSqlite3(filePath);
  return {
    executeScript: (sql) => runAsPromise(() => void database.exec(sql)),
    runStatement: (sql, parameters = []) => runAsPromise(() => database.prepare(sql).run(parameters).changes),
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      runAsPromise(() => database.prepare<SqlValue[], Row>(sql).all(...parameters)),
  };
}
