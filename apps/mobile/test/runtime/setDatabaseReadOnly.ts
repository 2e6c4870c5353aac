import type { NodeServices } from '../../dev/nodeServices';

/** While `isReadOnly`, every write to the app's database rejects. */
export function setDatabaseReadOnly({ sqlDatabase }: NodeServices, isReadOnly: boolean) {
  return sqlDatabase.executeScript(`PRAGMA query_only = ${isReadOnly}`);
}
