import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import { screen } from '@testing-library/react-native';

import { connectSimulator } from '../../../../test/runtime/connectSimulator';
import { renderSyncApp } from '../../../../test/screens/renderSyncApp';
import { OWNER_CREDENTIALS } from '../../../../test/sync/syncData';

const NEW_EMAIL = 'new@example.com';

async function submitSignIn({ email, password } = OWNER_CREDENTIALS, prepare = undefined) {
  const app = await renderSyncApp({ url: '/settings/account/sign-in', isSignedIn: false, prepare });
  await app.fillField('E-mail', email);
  await app.fillField('Password', password);
  await app.pressButton('Sign in');
  return app;
}

async function submitSignUp(password = 'a long password') {
  const app = await renderSyncApp({ url: '/settings/account', isSignedIn: false });
  await app.pressButton('Create account');
  await app.fillField('E-mail', NEW_EMAIL);
  await app.fillField('Password', password);
  await app.pressButton('Send code');
  return { ...app, getCode: () => app.services.fakeServer.getCode(NEW_EMAIL) };
}

describe('sign-in', () => {
  it('accepts an address with capitals and a trailing space', async () => {
    const app = await submitSignIn({ ...OWNER_CREDENTIALS, email: 'Owner@Example.com ' });

    expect(app.getPathname()).toBe('/settings/account');
    expect(screen.getByText('owner@example.com')).toBeOnTheScreen();
  });

  it("shows the server's text for a wrong password", async () => {
    await submitSignIn({ ...OWNER_CREDENTIALS, password: 'wrong' });

    expect(screen.getByRole('alert')).toHaveTextContent('The e-mail address or password is wrong.');
  });

  it("shows the server's text for a rate limit", async () => {
    const error = new ApiError({ status: 429, message: 'Try again in 15 minutes.' });

    await submitSignIn(OWNER_CREDENTIALS, ({ services }) =>
      jest.spyOn(services.authClient, 'signIn').mockRejectedValue(error),
    );

    expect(screen.getByText('Try again in 15 minutes.')).toBeOnTheScreen();
  });

  it('keeps the input when the server is unreachable', async () => {
    await submitSignIn(OWNER_CREDENTIALS, ({ services }) => services.networkMonitor.setOnline(false));

    expect(screen.getByText("Can't sign in right now")).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(OWNER_CREDENTIALS.password);
  });

  it('is locked while the car moves', async () => {
    await renderSyncApp({
      url: '/settings/account/sign-in',
      isSignedIn: false,
      prepare: (phone) => connectSimulator(phone, { speed: 50 }),
    });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });
});

describe('sign-up', () => {
  it('refuses a short password before sending a code', async () => {
    const app = await submitSignUp('short');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
    expect(app.getCode()).toBeUndefined();
  });

  it('signs in as soon as the code is pasted, with a space in it too', async () => {
    const app = await submitSignUp();

    await app.fillField('6-digit code', app.getCode().replace(/^\d{3}/, '$& '));

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/settings/account');
  });

  it('clears a wrong code and says so', async () => {
    const app = await submitSignUp();

    await app.fillField(
      '6-digit code',
      app.getCode().replace(/^\d/, (digit) => String(9 - Number(digit))),
    );

    expect(screen.getByRole('alert')).toHaveTextContent(/^That code is wrong or has expired/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('confirms the same code again after a connection failure', async () => {
    const app = await submitSignUp();
    await app.setOnline(false);
    await app.fillField('6-digit code', app.getCode());
    expect(screen.getByText("Can't check the code right now")).toBeOnTheScreen();

    await app.setOnline(true);
    await app.pressButton('Confirm');

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });

  it('offers a new code only after 30 s', async () => {
    const app = await submitSignUp();
    const onCodeSent = jest.fn();
    app.services.fakeServer.subscribeToCodes(onCodeSent);
    await app.advanceTime(29_000);
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeDisabled();

    await app.advanceTime(1_000);
    await app.pressButton('Resend code');

    expect(onCodeSent).toHaveBeenCalledTimes(1);
  });

  it('returns from the code to the filled-in form on Back', async () => {
    const app = await submitSignUp();

    await app.pressButton('Back');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(NEW_EMAIL);
  });
});

describe('password reset', () => {
  it('sets the new password for the address that was typed at sign-in', async () => {
    const { email } = OWNER_CREDENTIALS;
    const app = await submitSignIn({ email, password: 'forgotten' });

    await app.pressButton('Forgot password?');
    await app.fillField('New password', 'a new password');
    await app.pressButton('Send code');
    await app.fillField('6-digit code', app.services.fakeServer.getCode(email));

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
    expect(await app.services.authClient.signIn({ email, password: 'a new password' })).toMatchObject({
      user: { email },
    });
  });
});
