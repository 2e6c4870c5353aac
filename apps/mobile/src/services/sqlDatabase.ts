export type SqlValue = string | number | null;

/** One SQLite connection. `parameters` bind to the `?` placeholders in order. */
export interface SqlDatabase {
  executeScript: (sql: string) => Promise<void>;
  /** Resolves with the number of changed rows. */
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<number>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}
