import { authEndpoints } from '@engine-telemetry/core/api/authEndpoints';
import supertest from 'supertest';

import { setUpTestServer } from '../../test/setUpTestServer';
import { buildVehicle, TEST_PASSWORD } from '../../test/testData';
import { DAY_MS } from '../durations';

const server = setUpTestServer({ PUBLIC_URL: 'https://telemetry.example.com' });

describe('a bearer session', () => {
  it('ends at sign-out, while the other sessions go on', async () => {
    const account = await server.createAccount();
    const body = { email: account.user.email, password: TEST_PASSWORD };
    const { token: sessionToken } = await server.apiClient.sendRequest(authEndpoints.signIn, { body });

    await account.sendRequest(authEndpoints.signOut, {});

    await expect(account.sendRequest(authEndpoints.getAccount, {})).rejects.toMatchObject({ status: 401 });
    await expect(server.apiClient.sendRequest(authEndpoints.getAccount, { sessionToken })).resolves.toEqual({
      user: account.user,
    });
  });

  it('expires after 180 days without use', async () => {
    const account = await server.createAccount();

    server.advanceClock(180 * DAY_MS);

    await expect(account.sendRequest(authEndpoints.getAccount, {})).rejects.toMatchObject({ status: 401 });
  });

  it('is extended by use', async () => {
    const account = await server.createAccount();
    server.advanceClock(100 * DAY_MS);
    await account.sendRequest(authEndpoints.getAccount, {});

    server.advanceClock(100 * DAY_MS);

    await expect(account.sendRequest(authEndpoints.getAccount, {})).resolves.toEqual({ user: account.user });
  });
});

describe('a cookie session', () => {
  async function signInWithCookie() {
    const { user } = await server.createAccount();
    const response = await supertest(server.url)
      .post('/api/web/sign-in')
      .send({ email: user.email, password: TEST_PASSWORD });
    const [cookie = '', ...attributes] = String(response.headers['set-cookie']).split('; ');
    return { user, response, cookie, attributes };
  }

  it('keeps the token from scripts', async () => {
    const { user, response, attributes } = await signInWithCookie();

    expect(response.body).toEqual({ user });
    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Lax']));
  });

  it.each([
    ['same-origin', 200],
    ['same-site', 401],
    ['cross-site', 401],
  ])('answers a %s write with %i', async (site, status) => {
    const { cookie } = await signInWithCookie();
    const vehicle = buildVehicle();

    const response = await supertest(server.url)
      .put(`/api/vehicles/${vehicle.id}`)
      .set({ cookie, 'Sec-Fetch-Site': site })
      .send(vehicle);

    expect(response.status).toBe(status);
  });

  it('ends on the server and in the browser at sign-out', async () => {
    const { cookie } = await signInWithCookie();

    const response = await supertest(server.url).post('/api/auth/sign-out').set({ cookie });

    expect(String(response.headers['set-cookie'])).toContain('engine_telemetry_session=;');
    expect((await supertest(server.url).get('/api/account').set({ cookie })).status).toBe(401);
  });
});
