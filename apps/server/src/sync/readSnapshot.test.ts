import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import { sql } from 'kysely';

import { createOwnerFixture } from '../../test/createOwnerFixture';
import { waitForBlockedQueries } from '../../test/databaseLocks';
import { setUpTestServer } from '../../test/setUpTestServer';

const server = setUpTestServer();

it('does not see a write that commits between two of its queries', async () => {
  const { owner, drive } = await createOwnerFixture(server);
  const rename = await server.database.startTransaction().execute();
  await sql`LOCK TABLE drives IN ACCESS EXCLUSIVE MODE`.execute(rename);
  await rename.updateTable('drives').set({ name: 'Renamed' }).execute();

  const snapshot = owner.sendRequest(syncEndpoints.getSnapshot, {});
  await waitForBlockedQueries(server.database, 1).finally(() => rename.commit().execute());

  expect(await snapshot).toMatchObject({ drives: [{ name: drive.name }] });
});
