import { generateEmail, TEST_PASSWORD } from '../../apps/server/test/testData';
import { describeEachBackend } from './backends';

const WRONG_CODE_ERROR = {
  status: 403,
  field: 'code',
  message: 'That code is wrong or has expired. Check it, or ask for a new one.',
};
const WRONG_CREDENTIALS_ERROR = {
  status: 403,
  field: 'password',
  message: 'The e-mail address or password is wrong.',
};

describeEachBackend('AuthClient', (backend) => {
  async function startSignUp() {
    const email = generateEmail();
    await backend.authClient.sendSignUpCode(email);
    return { email, password: TEST_PASSWORD, code: backend.getCode(email) };
  }

  async function resetPassword(email: string, password: string) {
    await backend.authClient.sendPasswordResetCode(email);
    return backend.authClient.resetPassword({ email, password, code: backend.getCode(email) });
  }

  it('starts a session for a sign-up with the mailed code', async () => {
    const confirmation = await startSignUp();

    const { user, token } = await backend.authClient.signUp(confirmation);

    expect(user.email).toBe(confirmation.email);
    expect(await backend.syncApi.getSnapshot(token)).toMatchObject({ drives: [] });
  });

  it('has no account before the code is confirmed', async () => {
    const { email, password } = await startSignUp();

    await expect(backend.authClient.signIn({ email, password })).rejects.toMatchObject(
      WRONG_CREDENTIALS_ERROR,
    );
  });

  it('refuses a wrong code', async () => {
    const confirmation = await startSignUp();
    const code = confirmation.code.replace(/^\d/, (digit) => String(9 - Number(digit)));

    await expect(backend.authClient.signUp({ ...confirmation, code })).rejects.toMatchObject(
      WRONG_CODE_ERROR,
    );
  });

  it('refuses a code that was used', async () => {
    const confirmation = await startSignUp();
    await backend.authClient.signUp(confirmation);

    await expect(backend.authClient.resetPassword(confirmation)).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  it('accepts a code request for a registered and an unregistered address alike', async () => {
    const { user } = await backend.createAccount();

    await expect(backend.authClient.sendSignUpCode(user.email)).resolves.toBeUndefined();
    await expect(backend.authClient.sendPasswordResetCode(generateEmail())).resolves.toBeUndefined();
  });

  it('signs in with the right password', async () => {
    const { credentials, user } = await backend.createAccount();

    expect(await backend.authClient.signIn(credentials)).toMatchObject({ user });
  });

  it('refuses a wrong password', async () => {
    const { user } = await backend.createAccount();

    await expect(backend.authClient.signIn({ email: user.email, password: 'wrong' })).rejects.toMatchObject(
      WRONG_CREDENTIALS_ERROR,
    );
  });

  it('signs in with the new password after a reset', async () => {
    const { user } = await backend.createAccount();

    await resetPassword(user.email, 'a new password');

    expect(await backend.authClient.signIn({ email: user.email, password: 'a new password' })).toMatchObject({
      user,
    });
  });

  it('ends the other sessions on a password reset', async () => {
    const { user, token } = await backend.createAccount();

    await resetPassword(user.email, 'a new password');

    await expect(backend.syncApi.getSnapshot(token)).rejects.toMatchObject({ status: 401 });
  });

  it('ends only its own session on sign-out', async () => {
    const { credentials, token } = await backend.createAccount();
    const otherSession = await backend.authClient.signIn(credentials);

    await backend.authClient.signOut(token);

    await expect(backend.syncApi.getSnapshot(token)).rejects.toMatchObject({ status: 401 });
    expect(await backend.syncApi.getSnapshot(otherSession.token)).toMatchObject({ drives: [] });
  });

  it('needs the password to delete an account', async () => {
    const { token } = await backend.createAccount();

    await expect(backend.authClient.deleteAccount(token, 'wrong')).rejects.toMatchObject({
      status: 403,
      field: 'password',
    });
  });

  it('refuses a sign-in to a deleted account', async () => {
    const { credentials, token } = await backend.createAccount();

    await backend.authClient.deleteAccount(token, credentials.password);

    await expect(backend.authClient.signIn(credentials)).rejects.toMatchObject(WRONG_CREDENTIALS_ERROR);
  });
});
