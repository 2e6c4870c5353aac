/** While `isReadOnly`, every write to the app's database rejects. */
export function setDatabaseReadOnly({ sqlDatabase }, isReadOnly: boolean) {
  return sqlDatabase.executeScript(`PRAGMA query_only = ${isReadOnly}`);
}
