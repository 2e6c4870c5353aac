import { createOwnerFixture } from '../../test/createOwnerFixture';
import { setUpTestServer } from '../../test/setUpTestServer';
import { DAY_MS } from '../durations';
import { deleteExpiredRows } from './deleteExpiredRows';

const server = setUpTestServer();

it('deletes an expired link and keeps the others', async () => {
  const { owner, drive } = await createOwnerFixture(server);
  await owner.createShareLink(drive.id, { expiresInDays: 7 });
  const monthLink = await owner.createShareLink(drive.id, { expiresInDays: 30 });
  const permanentLink = await owner.createShareLink(drive.id, { expiresInDays: null });

  await deleteExpiredRows(server.database, server.clock.getEpochMs() + 8 * DAY_MS);

  const links = await server.database.selectFrom('shareLinks').select('id').orderBy('expiresAt').execute();
  expect(links).toEqual([{ id: monthLink.id }, { id: permanentLink.id }]);
});
