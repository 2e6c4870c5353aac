import { NetworkError } from '@engine-telemetry/core/api/apiErrors';
import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { connectSimulator } from '../../../test/runtime/connectSimulator';
import { renderSyncApp } from '../../../test/screens/renderSyncApp';
import { OWNER_CREDENTIALS } from '../../../test/sync/syncData';

function renderAccount(prepare = undefined) {
  return renderSyncApp({ url: '/settings/account', prepare });
}

async function storeOnlineOnlyDrive(phone) {
  const driveId = await phone.storeDrive();
  await phone.waitForSync();
  await phone.runtime.driveRepository.removeLocalSamples(driveId);
}

describe('Account', () => {
  it('shows the time since the last sync in Settings', async () => {
    const app = await renderSyncApp({ url: '/settings' });

    await app.advanceTime(120_000);

    expect(
      screen.getByRole('button', { name: 'Account, owner@example.com, Synced 2 minutes ago' }),
    ).toBeOnTheScreen();
  });

  it('updates the last sync time after "Sync now"', async () => {
    const app = await renderAccount();
    app.services.clock.shiftEpoch(5 * 60_000);

    await app.pressButton('Sync now');

    expect(screen.getByText('Today 14:25')).toBeOnTheScreen();
  });

  it('says what to do when "Sync now" fails', async () => {
    const app = await renderAccount();
    app.requests.failOnce('getSnapshot', new NetworkError());

    await app.pressButton('Sync now');

    expect(screen.getByText('Check your connection and try again.')).toBeOnTheScreen();
  });

  it('shows the progress of an upload', async () => {
    await renderAccount(async (phone) => {
      phone.requests.interceptOnce('putChunk', () => new Promise(() => undefined), 2);
      await phone.storeDrive();
    });

    expect(screen.getByRole('progressbar', { name: 'Sync progress' })).toHaveAccessibilityValue({ now: 67 });
  });

  it('switches sync off', async () => {
    const app = await renderAccount();

    await app.user.press(screen.getByRole('switch', { name: 'Sync drives' }));

    expect(await screen.findByText('Sync is off')).toBeOnTheScreen();
  });

  it('is locked while the car moves', async () => {
    await renderAccount((phone) => connectSimulator(phone, { speed: 50 }));

    expect(screen.getByRole('switch', { name: 'Sync drives' })).toBeDisabled();
  });

  it('renews an expired sign-in with only the password', async () => {
    const app = await renderAccount(({ services }) =>
      services.fakeServer.endSessions(OWNER_CREDENTIALS.email),
    );
    await app.pressButton('Sync now');
    expect(screen.getByText('Your sign-in has expired')).toBeOnTheScreen();

    await app.pressButton('Sign in');
    await app.fillField('Password', OWNER_CREDENTIALS.password);
    await app.pressButton('Sign in');

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });

  it('counts the unsynced drives before signing out', async () => {
    const app = await renderAccount((phone) => {
      phone.services.networkMonitor.setOnline(false);
      return phone.storeDrive();
    });

    await app.pressButton(/^Sign out/);

    expect(screen.getByText(/1 drive won't sync until you sign in again/)).toBeOnTheScreen();
  });

  it('signs out after a confirmation', async () => {
    const app = await renderAccount();

    await app.pressButton(/^Sign out/);
    await app.pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});

describe('the adoption question after sign-in', () => {
  async function openQuestion() {
    const app = await renderSyncApp({
      url: '/settings/account/sign-in',
      isSignedIn: false,
      prepare: (phone) => Promise.all([phone.storeDrive(), phone.storeDrive(), phone.storeVehicle()]),
    });
    await app.fillField('E-mail', OWNER_CREDENTIALS.email);
    await app.fillField('Password', OWNER_CREDENTIALS.password);
    await app.pressButton('Sign in');
    expect(await screen.findByText('Add 2 drives and 1 vehicle to your account?')).toBeOnTheScreen();
    return app;
  }

  it('presents no modal, because the sign-in screens are still closing', async () => {
    await openQuestion();

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  it.each([
    { buttonName: 'Add to account', expectedSyncState: 'synced' },
    { buttonName: 'Not now', expectedSyncState: 'local' },
  ])(
    'leaves the drives $expectedSyncState on "$buttonName"',
    async ({ buttonName, expectedSyncState: syncState }) => {
      const app = await openQuestion();

      await app.pressButton(buttonName);

      expect(screen.queryByRole('button', { name: buttonName })).not.toBeOnTheScreen();
      expect(await app.listDrives()).toMatchObject([{ syncState }, { syncState }]);
    },
  );
});

describe('Delete account', () => {
  async function openDeletion(prepare = undefined, password = OWNER_CREDENTIALS.password) {
    const app = await renderAccount(prepare);
    await app.pressButton('Delete account');
    await app.fillField('Password', password);
    return app;
  }

  it('keeps an online-only drive that the user downloads first', async () => {
    const app = await openDeletion(storeOnlineOnlyDrive);

    await app.pressButton('Download 1 drive');
    await app.pressButton('Delete my account');

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
    expect(await app.listDrives()).toMatchObject([{ syncState: 'local', hasLocalSamples: true }]);
  });

  it('loses an online-only drive only after a warning', async () => {
    const app = await openDeletion(storeOnlineOnlyDrive);
    await app.pressButton('Delete my account');
    expect(await app.listDrives()).toHaveLength(1);

    await app.pressButton('Delete anyway');

    expect(await app.listDrives()).toEqual([]);
  });

  it('warns about a drive that became online-only after the screen opened', async () => {
    const app = await openDeletion();
    await app.runAction(() => storeOnlineOnlyDrive(app));

    await app.pressButton('Delete my account');

    expect(await screen.findByText('Lose 1 drive for good?')).toBeOnTheScreen();
  });

  it('is disabled while the online-only drives cannot be counted', async () => {
    await openDeletion(({ services }) => services.networkMonitor.setOnline(false));

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('shows a wrong password beside the field', async () => {
    const app = await openDeletion(undefined, 'wrong');

    await app.pressButton('Delete my account');

    expect(await screen.findByRole('alert')).toHaveTextContent('The password is wrong.');
  });
});
