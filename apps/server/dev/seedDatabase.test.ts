import { authEndpoints } from '@engine-telemetry/core/api/authEndpoints';
import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';

import { setUpTestServer } from '../test/setUpTestServer';
import { seedDatabase } from './seedDatabase';

const server = setUpTestServer();

it('shares one vehicle with the mechanic, however often it runs', async () => {
  await seedDatabase(server.database, server.clock.getEpochMs());
  await seedDatabase(server.database, server.clock.getEpochMs());

  const body = { email: 'mechanic@example.com', password: 'telemetry' };
  const { token: sessionToken } = await server.apiClient.sendRequest(authEndpoints.signIn, { body });
  expect(
    await server.apiClient.sendRequest(sharingEndpoints.listSharedVehicles, { sessionToken }),
  ).toMatchObject({
    vehicles: [{ name: 'Silvia S15', ownerEmail: 'owner@example.com', driveCount: 3 }],
  });
});
