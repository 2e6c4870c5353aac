import { driveEndpoints } from '@engine-telemetry/core/api/driveEndpoints';
import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';

import { createOwnerFixture } from '../../test/createOwnerFixture';
import { setUpTestServer } from '../../test/setUpTestServer';
import { generateEmail } from '../../test/testData';

const server = setUpTestServer({ PUBLIC_URL: 'https://telemetry.example.com' });

async function createGrantFixture() {
  const fixture = await createOwnerFixture(server);
  const grantee = await server.createAccount();
  const grant = await fixture.owner.grantAccess(fixture.vehicle.id, grantee);
  const revokeGrant = () =>
    fixture.owner.sendRequest(sharingEndpoints.revokeGrant, { params: { grantId: grant.id } });
  return { ...fixture, grantee, revokeGrant };
}

describe('an invitation', () => {
  it('is mailed with the address of the web dashboard', async () => {
    const { owner, vehicle } = await createOwnerFixture(server);

    await owner.inviteGrantee(vehicle.id, ' Tuner@Example.com ');

    expect(server.mailer.messages.at(-1)).toEqual({
      to: 'tuner@example.com',
      subject: `${owner.user.email} shared a vehicle with you`,
      text: expect.stringContaining('\nhttps://telemetry.example.com/shared\n'),
    });
  });

  it('keeps a vehicle name with a line break on one line', async () => {
    const owner = await server.createAccount();
    const vehicle = await owner.uploadVehicle({ name: 'S15\r\nBcc: other@example.com' });

    await owner.inviteGrantee(vehicle.id, generateEmail());

    expect(server.mailer.messages.at(-1)?.text).toContain('"S15 Bcc: other@example.com"');
  });

  it('does not reveal that the address has an account', async () => {
    const { owner, params } = await createOwnerFixture(server);
    const { user } = await server.createAccount();

    await owner.inviteGrantee(params.vehicleId, user.email);

    expect(await owner.sendRequest(sharingEndpoints.listGrants, { params })).toMatchObject({
      grants: [{ status: 'invited' }],
    });
  });

  it('is found by an address that signs up later, although the e-mail failed', async () => {
    const { owner, vehicle, drive } = await createOwnerFixture(server);
    server.mailer.failNextMessage();
    const { granteeEmail } = await owner.inviteGrantee(vehicle.id, generateEmail());

    const grantee = await server.createAccount(granteeEmail);

    expect(await grantee.sendRequest(sharingEndpoints.listSharedVehicles, {})).toEqual({
      vehicles: [
        {
          ...vehicle,
          ownerEmail: owner.user.email,
          includeRoute: false,
          driveCount: 1,
          lastDriveAt: drive.startedAt,
        },
      ],
    });
  });

  it('is refused for the address of the owner', async () => {
    const { owner, vehicle } = await createOwnerFixture(server);

    await expect(owner.inviteGrantee(vehicle.id, owner.user.email.toUpperCase())).rejects.toMatchObject({
      status: 422,
      field: 'email',
    });
  });

  it('is refused for an address that has access', async () => {
    const { owner, vehicle, grantee } = await createGrantFixture();

    await expect(owner.inviteGrantee(vehicle.id, grantee.user.email.toUpperCase())).rejects.toMatchObject({
      status: 409,
      field: 'email',
      message: 'This person already has access.',
    });
  });

  it('is refused after 20 in a day', async () => {
    const { owner, vehicle } = await createOwnerFixture(server);
    await Promise.all(Array.from({ length: 20 }, () => owner.inviteGrantee(vehicle.id, generateEmail())));

    await expect(owner.inviteGrantee(vehicle.id, generateEmail())).rejects.toMatchObject({
      status: 429,
      message: 'Too many invitations. Try again in 24 hours.',
    });
  });

  it('becomes active when the grantee lists their shared vehicles', async () => {
    const { owner, params } = await createGrantFixture();

    expect(await owner.sendRequest(sharingEndpoints.listGrants, { params })).toMatchObject({
      grants: [{ status: 'active' }],
    });
  });
});

describe('a revocation', () => {
  it('applies to the next request', async () => {
    const { grantee, params, revokeGrant } = await createGrantFixture();
    await grantee.sendRequest(driveEndpoints.getDrive, { params });

    await revokeGrant();

    await expect(grantee.sendRequest(driveEndpoints.getDrive, { params })).rejects.toMatchObject({
      status: 404,
    });
    expect(await grantee.sendRequest(sharingEndpoints.listSharedVehicles, {})).toEqual({ vehicles: [] });
  });

  it('allows a new invitation with other settings', async () => {
    const { owner, grantee, params, revokeGrant } = await createGrantFixture();
    await revokeGrant();

    await owner.grantAccess(params.vehicleId, grantee, true);

    expect(await grantee.sendRequest(driveEndpoints.getDrive, { params })).toMatchObject({
      role: 'grantee',
      includeRoute: true,
    });
  });

  it('lowers the number of grantees in the vehicle list', async () => {
    const { owner, vehicle, drive, revokeGrant } = await createGrantFixture();
    await owner.inviteGrantee(vehicle.id, generateEmail());

    await revokeGrant();

    expect(await owner.sendRequest(sharingEndpoints.listOwnedVehicles, {})).toEqual({
      vehicles: [{ ...vehicle, granteeCount: 1, driveCount: 1, lastDriveAt: drive.startedAt }],
    });
  });
});
