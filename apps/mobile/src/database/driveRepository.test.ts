import { createNodeSqlDatabase } from '../../dev/fakes/nodeSqlDatabase';
import { OIL_ALERT_EVENT, storeDrive } from '../../test/data/storeDrive';
import { openDatabase } from './database';
import { createDriveRepository } from './driveRepository';

const FIRST_PAGE = { vehicleId: null, cursor: null, limit: 10 };
const SYNCED_ROW = { owner_id: 'owner', sync_state: 'synced', updated_at: 5000, synced_updated_at: 5000 };
const FULL_CHUNK = { sampleCount: 600, columns: { rpm: new Array(600).fill(900) } };

async function createFixture() {
  const connection = createNodeSqlDatabase();
  const database = await openDatabase(connection);
  return { connection, database, repository: createDriveRepository(database) };
}

describe('listing drives', () => {
  it('puts the newest first and omits the drive that is being recorded', async () => {
    const { database, repository } = await createFixture();
    await storeDrive(database, { name: 'Old', startedAt: 1000 });
    await storeDrive(database, { name: 'New', startedAt: 2000, row: { state: 'interrupted' } });
    await storeDrive(database, { name: 'Current', startedAt: 3000, row: { state: 'recording' } });

    expect(await repository.listDrives(FIRST_PAGE)).toMatchObject([{ name: 'New' }, { name: 'Old' }]);
  });

  it('neither skips nor repeats drives with equal start times across pages', async () => {
    const { database, repository } = await createFixture();
    const driveIds = [await storeDrive(database), await storeDrive(database), await storeDrive(database)];

    const firstPage = await repository.listDrives({ ...FIRST_PAGE, limit: 2 });
    const secondPage = await repository.listDrives({ ...FIRST_PAGE, cursor: firstPage[1] ?? null });

    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(driveIds.sort());
  });

  it('lists a drive whose summary is damaged', async () => {
    const { database, repository } = await createFixture();
    await storeDrive(database, { row: { summary: '{"maxOil' } });

    expect(await repository.listDrives(FIRST_PAGE)).toMatchObject([{ summary: { maxOilTemp: null } }]);
  });

  it('offers for comparison only local drives of the vehicle that have a pull', async () => {
    const { database, repository } = await createFixture();
    const rpm = Array.from({ length: 20 }, (_element, index) => 3000 + 100 * index);
    const chunks = [{ sampleCount: 20, columns: { rpm, tps: new Array(20).fill(100) } }];
    await storeDrive(database, { name: 'Match', chunks, row: { vehicle_id: 'silvia' } });
    await storeDrive(database, {
      name: 'Online only',
      chunks,
      row: { vehicle_id: 'silvia', has_local_samples: 0 },
    });
    await storeDrive(database, { name: 'No pull', row: { vehicle_id: 'silvia' } });
    await storeDrive(database, { name: 'No vehicle', chunks });

    expect(await repository.listDrivesWithPulls('silvia')).toMatchObject([{ name: 'Match' }]);
  });
});

describe('reading chunks', () => {
  it.each([
    ['truncated JSON', 'UPDATE drive_samples SET chunk = substr(chunk, 1, 50) WHERE chunk_index = 1'],
    [
      'a short column',
      `UPDATE drive_samples SET chunk = '{"sampleCount":600,"columns":{"rpm":[1]}}' WHERE chunk_index = 1`,
    ],
    ['a missing row', 'DELETE FROM drive_samples WHERE chunk_index = 1'],
  ])('returns null for %s, and the chunks around it', async (_name, damageSql) => {
    const { connection, database, repository } = await createFixture();
    const driveId = await storeDrive(database, { chunks: [FULL_CHUNK, FULL_CHUNK, FULL_CHUNK] });

    await connection.runStatement(damageSql);

    expect(await repository.createChunkReader(driveId)(0, 3)).toEqual([FULL_CHUNK, null, FULL_CHUNK]);
  });
});

describe('editing a drive', () => {
  it.each([
    { editedAt: 9000, updatedAt: 9000 },
    { editedAt: 100, updatedAt: 5001 },
  ])(
    'sets updatedAt from 5000 to $updatedAt when the clock says $editedAt',
    async ({ editedAt, updatedAt }) => {
      const { database, repository } = await createFixture();
      const driveId = await storeDrive(database, { row: SYNCED_ROW });

      await repository.renameDrive(driveId, "Bob's lap", editedAt);

      expect(await repository.findDrive(driveId)).toMatchObject({ name: "Bob's lap", updatedAt });
    },
  );

  it.each([
    ['local', 'local'],
    ['synced', 'pending'],
    ['failed', 'pending'],
  ])('leaves a %s drive %s', async (previousState, syncState) => {
    const { database, repository } = await createFixture();
    const driveId = await storeDrive(database, { row: { sync_state: previousState } });

    await repository.assignVehicle(driveId, 'silvia', 0);

    expect(await repository.findDrive(driveId)).toMatchObject({ vehicleId: 'silvia', syncState });
  });
});

describe('deleting a drive', () => {
  it('removes every row of a drive without an owner, and none of another drive', async () => {
    const { database, repository } = await createFixture();
    const otherDriveId = await storeDrive(database);

    await repository.deleteDrive(await storeDrive(database, { alertEvents: [OIL_ALERT_EVENT] }));

    const remainingIds = await database.selectRows(
      `SELECT id FROM drives UNION SELECT drive_id FROM drive_samples
       UNION SELECT drive_id FROM drive_overviews UNION SELECT drive_id FROM alert_events`,
    );
    expect(remainingIds).toEqual([{ id: otherDriveId }]);
  });

  it('leaves a tombstone without name or route for a drive with an owner', async () => {
    const { database, repository } = await createFixture();

    await repository.deleteDrive(await storeDrive(database, { row: SYNCED_ROW }));

    expect(await database.selectRows('SELECT deleted, name, summary FROM drives')).toEqual([
      { deleted: 1, name: '', summary: null },
    ]);
    expect(await repository.listDrives(FIRST_PAGE)).toEqual([]);
  });
});

describe('storage', () => {
  it('lists the largest drive first', async () => {
    const { database, repository } = await createFixture();
    await storeDrive(database, { name: 'Small' });
    await storeDrive(database, { name: 'Large', chunks: [FULL_CHUNK] });

    expect(await repository.listLargestDrives(1)).toMatchObject([{ name: 'Large' }]);
  });

  it('frees the samples of a synced drive and keeps it synced', async () => {
    const { database, repository } = await createFixture();
    const driveId = await storeDrive(database, { row: SYNCED_ROW });

    await repository.removeLocalSamples(driveId);

    expect(await database.selectRows('SELECT * FROM drive_samples')).toEqual([]);
    expect(await repository.findDrive(driveId)).toMatchObject({
      syncState: 'synced',
      hasLocalSamples: false,
      storedByteCount: 0,
    });
  });

  it('refuses to remove the only copy of the samples', async () => {
    const { database, repository } = await createFixture();
    const driveId = await storeDrive(database, { row: { owner_id: 'owner', sync_state: 'uploading' } });

    await expect(repository.removeLocalSamples(driveId)).rejects.toThrow('has no online copy');
  });
});
