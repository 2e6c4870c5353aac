import { authEndpoints } from '@engine-telemetry/core/api/authEndpoints';
import { driveEndpoints } from '@engine-telemetry/core/api/driveEndpoints';

import { createAccount } from '../../dev/createAccount';
import { createOwnerFixture } from '../../test/createOwnerFixture';
import { dumpDatabase } from '../../test/dumpDatabase';
import { setUpTestServer } from '../../test/setUpTestServer';
import { generateEmail, TEST_PASSWORD } from '../../test/testData';
import { MINUTE_MS } from '../durations';
import { findPasswordHash } from './userQueries';

const server = setUpTestServer();
const WRONG_CREDENTIALS_ERROR = {
  status: 403,
  field: 'password',
  message: 'The e-mail address or password is wrong.',
};

function signIn(email: string, password = TEST_PASSWORD) {
  return server.apiClient.sendRequest(authEndpoints.signIn, { body: { email, password } });
}

async function createRateLimitedAccount() {
  const account = await server.createAccount();
  await Promise.allSettled(Array.from({ length: 10 }, () => signIn(account.user.email, 'wrong password')));
  return account;
}

describe('sign-in', () => {
  it('returns the user and a token of 32 bytes', async () => {
    const { user } = await server.createAccount();

    const session = await signIn(` ${user.email.toUpperCase()} `);

    expect(session.user).toEqual(user);
    expect(Buffer.from(session.token, 'base64url')).toHaveLength(32);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { user } = await server.createAccount();

    await expect(signIn(user.email, 'wrong password')).rejects.toMatchObject(WRONG_CREDENTIALS_ERROR);
    await expect(signIn(generateEmail())).rejects.toMatchObject(WRONG_CREDENTIALS_ERROR);
  });

  it('accepts a password with differently encoded accents', async () => {
    const email = generateEmail();
    await createAccount(server.database, { email, password: 'N\u00fcrburgring' }, 0);

    await expect(signIn(email, 'Nu\u0308rburgring')).resolves.toMatchObject({ user: { email } });
  });

  it('compares against an Argon2id hash with 19 MiB, t=2 and p=1', async () => {
    const { user } = await server.createAccount();

    expect(await findPasswordHash(server.database, user.email)).toMatch(
      /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
    );
  });

  it('is refused with Retry-After after ten wrong passwords', async () => {
    const { user } = await createRateLimitedAccount();

    await expect(signIn(user.email)).rejects.toMatchObject({
      status: 429,
      message: 'Too many attempts. Try again in 15 minutes.',
      retryAfterMs: expect.any(Number),
    });
  });

  it('works again 15 minutes after the limit', async () => {
    const { user } = await createRateLimitedAccount();

    server.advanceClock(15 * MINUTE_MS);

    await expect(signIn(user.email)).resolves.toMatchObject({ user });
  });

  it('does not count a correct password against the limit', async () => {
    const { user } = await server.createAccount();

    await Promise.all(Array.from({ length: 10 }, () => signIn(user.email)));

    await expect(signIn(user.email)).resolves.toMatchObject({ user });
  });
});

describe('account deletion', () => {
  const body = { password: TEST_PASSWORD };

  it('keeps the account when the password is wrong', async () => {
    const account = await server.createAccount();

    const result = account.sendRequest(authEndpoints.deleteAccount, { body: { password: 'wrong password' } });

    await expect(result).rejects.toMatchObject({ status: 403, field: 'password' });
    await expect(account.sendRequest(authEndpoints.getAccount, {})).resolves.toEqual({ user: account.user });
  });

  it('shares the limit on wrong passwords with sign-in', async () => {
    const account = await createRateLimitedAccount();

    await expect(account.sendRequest(authEndpoints.deleteAccount, { body })).rejects.toMatchObject({
      status: 429,
    });
  });

  it('leaves no row that refers to the account', async () => {
    const { owner, vehicle, drive } = await createOwnerFixture(server);
    const other = await createOwnerFixture(server);
    await owner.createShareLink(drive.id);
    await owner.grantAccess(vehicle.id, other.owner);
    await other.owner.inviteGrantee(other.vehicle.id, owner.user.email);
    await owner.sendRequest(authEndpoints.sendPasswordResetCode, { body: owner.user });

    await owner.sendRequest(authEndpoints.deleteAccount, { body });

    const rows = await dumpDatabase(server.database);
    expect(
      [owner.user.id, owner.user.email, vehicle.id, drive.id].filter((value) => rows.includes(value)),
    ).toEqual([]);
  });

  it('keeps the drives that were shared with the account', async () => {
    const { owner, drive, params } = await createOwnerFixture(server);
    const grantee = await server.createAccount();
    await owner.grantAccess(params.vehicleId, grantee);

    await grantee.sendRequest(authEndpoints.deleteAccount, { body });

    await expect(owner.sendRequest(driveEndpoints.getDrive, { params })).resolves.toMatchObject({ drive });
  });

  it('lets a new account upload the drives that the phone kept', async () => {
    const { owner, params, ...upload } = await createOwnerFixture(server, { vehicleId: null });
    await owner.sendRequest(authEndpoints.deleteAccount, { body });
    const newOwner = await server.createAccount();

    await newOwner.uploadDrive(upload);

    await expect(newOwner.sendRequest(driveEndpoints.getDrive, { params })).resolves.toMatchObject({
      role: 'owner',
    });
  });
});
