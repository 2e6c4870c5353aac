import { authEndpoints } from '@engine-telemetry/core/api/authEndpoints';

import { setUpTestServer } from '../../test/setUpTestServer';
import { generateEmail, TEST_PASSWORD } from '../../test/testData';
import { HOUR_MS, MINUTE_MS } from '../durations';

const server = setUpTestServer();
const NEW_PASSWORD = 'a new password';
const INVALID_CODE_ERROR = { status: 403, field: 'code' };

// Every test sends from the same IP address.
beforeEach(() => server.advanceClock(HOUR_MS));

const sendSignUpCode = (email: string) =>
  server.apiClient.sendRequest(authEndpoints.sendSignUpCode, { body: { email } });
const sendResetCode = (email: string) =>
  server.apiClient.sendRequest(authEndpoints.sendPasswordResetCode, { body: { email } });
const signIn = (email: string, password: string) =>
  server.apiClient.sendRequest(authEndpoints.signIn, { body: { email, password } });
const signUp = (email: string, code: string, password = NEW_PASSWORD) =>
  server.apiClient.sendRequest(authEndpoints.signUp, { body: { email, code, password } });
const resetPassword = (email: string, code: string) =>
  server.apiClient.sendRequest(authEndpoints.resetPassword, {
    body: { email, code, password: NEW_PASSWORD },
  });

async function startSignUp() {
  const email = generateEmail();
  await sendSignUpCode(email);
  const code = server.mailer.getLatestCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function startPasswordReset() {
  const account = await server.createAccount();
  const { email } = account.user;
  await sendResetCode(email);
  return { account, email, code: server.mailer.getLatestCode(email) };
}

function repeatRequest(count: number, sendRequest: () => Promise<unknown>) {
  return Promise.allSettled(Array.from({ length: count }, sendRequest));
}

describe('sign-up', () => {
  it('creates a signed-in account with the mailed code', async () => {
    const { email, code } = await startSignUp();

    const { token } = await signUp(email, code);

    expect(
      await server.apiClient.sendRequest(authEndpoints.getAccount, { sessionToken: token }),
    ).toMatchObject({ user: { email } });
  });

  it('creates no account with a wrong code', async () => {
    const { email, wrongCode } = await startSignUp();

    await expect(signUp(email, wrongCode)).rejects.toMatchObject(INVALID_CODE_ERROR);

    await expect(signIn(email, NEW_PASSWORD)).rejects.toMatchObject({ status: 403 });
  });

  it('accepts the address and the code as people type them', async () => {
    await sendSignUpCode(" Pat.O'Brien@Example.COM ");
    const code = server.mailer.getLatestCode("pat.o'brien@example.com");

    const { user } = await signUp("PAT.o'brien@example.com\n", ` ${code.slice(0, 3)} ${code.slice(3)} `);

    expect(user.email).toBe("pat.o'brien@example.com");
  });

  it.each([
    [7, 'Use at least 8 characters.'],
    [129, 'Use at most 128 characters.'],
  ])('refuses a password of %i characters', async (length, message) => {
    const { email, code } = await startSignUp();

    await expect(signUp(email, code, 'x'.repeat(length))).rejects.toMatchObject({
      status: 400,
      field: 'password',
      message,
    });
  });

  it('tells an existing account so by e-mail, without a code', async () => {
    const { user } = await server.createAccount();

    await sendSignUpCode(user.email);

    expect(server.mailer.messages.at(-1)).toEqual({
      to: user.email,
      subject: 'You already have an Engine Telemetry account',
      text: expect.not.stringMatching(/\d{6}/),
    });
  });

  it('reports a failed e-mail', async () => {
    server.mailer.failNextMessage();

    await expect(sendSignUpCode(generateEmail())).rejects.toMatchObject({ status: 503 });
  });
});

describe('password reset', () => {
  it('replaces the password', async () => {
    const { email, code } = await startPasswordReset();

    await resetPassword(email, code);

    await expect(signIn(email, NEW_PASSWORD)).resolves.toMatchObject({ user: { email } });
    await expect(signIn(email, TEST_PASSWORD)).rejects.toMatchObject({ status: 403 });
  });

  it('ends the earlier sessions', async () => {
    const { account, email, code } = await startPasswordReset();

    await resetPassword(email, code);

    await expect(account.sendRequest(authEndpoints.getAccount, {})).rejects.toMatchObject({ status: 401 });
  });

  it('tells an address without an account so by e-mail, without a code', async () => {
    await sendResetCode('nobody@example.com');

    expect(server.mailer.messages.at(-1)).toEqual({
      to: 'nobody@example.com',
      subject: 'No Engine Telemetry account uses this address',
      text: expect.not.stringMatching(/\d{6}/),
    });
  });

  it('refuses the code of another address', async () => {
    const { code } = await startPasswordReset();
    const { user } = await server.createAccount();

    await expect(resetPassword(user.email, code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it('refuses a sign-up code', async () => {
    const { email, code } = await startSignUp();
    await server.createAccount(email);

    await expect(resetPassword(email, code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });
});

describe('a code', () => {
  it('works once, even in concurrent requests', async () => {
    const { email, code } = await startPasswordReset();

    const results = await repeatRequest(3, () => resetPassword(email, code));

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
  });

  it('works after 9 minutes', async () => {
    const { email, code } = await startSignUp();

    server.advanceClock(9 * MINUTE_MS);

    await expect(signUp(email, code)).resolves.toMatchObject({ user: { email } });
  });

  it('expires after 10 minutes', async () => {
    const { email, code } = await startSignUp();

    server.advanceClock(10 * MINUTE_MS);

    await expect(signUp(email, code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it('works at the fifth attempt', async () => {
    const { email, code, wrongCode } = await startSignUp();

    await repeatRequest(4, () => signUp(email, wrongCode));

    await expect(signUp(email, code)).resolves.toMatchObject({ user: { email } });
  });

  it('is refused after five wrong attempts', async () => {
    const { email, code, wrongCode } = await startSignUp();

    await repeatRequest(5, () => signUp(email, wrongCode));

    await expect(signUp(email, code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it('can be replaced after five wrong attempts', async () => {
    const { email, wrongCode } = await startSignUp();
    await repeatRequest(5, () => signUp(email, wrongCode));

    await sendSignUpCode(email);

    await expect(signUp(email, server.mailer.getLatestCode(email))).resolves.toMatchObject({
      user: { email },
    });
  });

  it('is sent to one address at most five times an hour', async () => {
    const email = generateEmail();
    await repeatRequest(5, () => sendSignUpCode(email));

    await expect(sendResetCode(email)).rejects.toMatchObject({
      status: 429,
      message: 'Too many codes requested. Try again in 60 minutes.',
    });
    expect(server.mailer.messages.filter(({ to }) => to === email)).toHaveLength(5);
  });

  it('is sent for one IP address at most 60 times an hour', async () => {
    const results = await repeatRequest(61, () => sendSignUpCode(generateEmail()));

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 429 } },
    ]);
  });
});
