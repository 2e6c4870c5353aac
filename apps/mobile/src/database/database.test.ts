import { createNodeSqlDatabase } from '../../dev/fakes/nodeSqlDatabase';
import { NewerDatabaseError, openDatabase } from './database';

const INSERT_ROW = `INSERT INTO preferences (key, value) VALUES ('syncEnabled', 'true')`;
const SELECT_KEYS = 'SELECT key FROM preferences';

async function insertRowAndFail(transaction) {
  await transaction.runStatement(INSERT_ROW);
  throw new Error('work failed');
}

it('keeps stored rows when the database is opened again', async () => {
  const connection = createNodeSqlDatabase();
  const database = await openDatabase(connection);
  await database.runTransaction([], (transaction) => transaction.runStatement(INSERT_ROW));

  const reopenedDatabase = await openDatabase(connection);

  expect(await reopenedDatabase.selectRows(SELECT_KEYS)).toEqual([{ key: 'syncEnabled' }]);
});

it('never shows a concurrent read the rows of a transaction that fails', async () => {
  const database = await openDatabase(createNodeSqlDatabase());

  const [, read] = await Promise.allSettled([
    database.runTransaction([], insertRowAndFail),
    database.selectRows(SELECT_KEYS),
  ]);

  expect(read.value).toEqual([]);
});

it('reports the changed tables after a commit', async () => {
  const database = await openDatabase(createNodeSqlDatabase());
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await database.runTransaction(['preferences'], (transaction) => transaction.runStatement(INSERT_ROW));

  expect(listener.mock.calls).toEqual([[{ changedTables: ['preferences'], origin: 'local' }]]);
});

it('rejects with the original error when the disk is full', async () => {
  const connection = createNodeSqlDatabase();
  const database = await openDatabase(connection);
  await connection.executeScript('PRAGMA max_page_count = 1');

  const write = database.runTransaction([], (transaction) =>
    transaction.runStatement(`INSERT INTO drive_samples VALUES ('id', 0, ?)`, ['x'.repeat(100_000)]),
  );

  await expect(write).rejects.toMatchObject({ code: 'SQLITE_FULL' });
});

it('refuses a database that a later release wrote', async () => {
  const connection = createNodeSqlDatabase();
  await connection.executeScript('PRAGMA user_version = 999');

  await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);
});
