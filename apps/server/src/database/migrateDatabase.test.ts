import { dropDatabase } from '../../dev/databaseAdministration';
import { createTemporaryDatabase } from '../../test/temporaryDatabase';
import { openDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';

let databaseUrl: string;
let database: Database;

beforeEach(async () => {
  databaseUrl = await createTemporaryDatabase();
  database = openDatabase({ databaseUrl, databasePoolSize: 3 }, jest.fn());
});

afterEach(async () => {
  await database.destroy();
  await dropDatabase(databaseUrl);
});

it('migrates an empty database from several connections at once', async () => {
  await Promise.all([migrateDatabase(database), migrateDatabase(database), migrateDatabase(database)]);

  expect(await database.selectFrom('users').select('email').execute()).toEqual([]);
});

it('keeps the rows of a migrated database', async () => {
  await migrateDatabase(database);
  await database
    .insertInto('users')
    .values({ email: 'owner@example.com', passwordHash: '', createdAt: 0 })
    .execute();

  await migrateDatabase(database);

  expect(await database.selectFrom('users').select('email').execute()).toEqual([
    { email: 'owner@example.com' },
  ]);
});
