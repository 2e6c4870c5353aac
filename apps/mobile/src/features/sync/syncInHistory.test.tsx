import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderSyncApp } from '../../../test/screens/renderSyncApp';

const stallRequest = () => new Promise(() => undefined);

/** Renders History with one drive, which is stored after `prepareRequests(requests)`. */
function renderHistory(prepareRequests = undefined) {
  return renderSyncApp({
    url: '/history',
    async prepare(phone) {
      prepareRequests?.(phone.requests);
      await phone.storeDrive();
    },
  });
}

function renderFailedDrive() {
  const refusal = new ApiError({ status: 413, message: 'This drive is too large.' });
  return renderHistory((requests) => requests.failOnce('upsertDrive', refusal));
}

async function renderOnlineOnlyDrive() {
  const app = await renderHistory();
  const [drive] = await app.listDrives();
  await app.runAction(() => app.runtime.driveRepository.removeLocalSamples(drive.id));
  return app;
}

describe('the sync badge', () => {
  it('reads "Local" without an account', async () => {
    await renderSyncApp({ url: '/history', isSignedIn: false, prepare: (phone) => phone.storeDrive() });

    expect(await screen.findByText('Local')).toBeOnTheScreen();
  });

  it('shows the progress of an upload', async () => {
    await renderHistory((requests) => requests.interceptOnce('putChunk', stallRequest, 1));

    expect(await screen.findByText('Uploading 33%')).toBeOnTheScreen();
  });

  it('retries a failed drive', async () => {
    const app = await renderFailedDrive();

    await app.pressButton('Sync failed. Retry Track session');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it('reads "Online only" once the samples are removed', async () => {
    await renderOnlineOnlyDrive();

    expect(await screen.findByText('Online only')).toBeOnTheScreen();
  });
});

describe('opening a drive', () => {
  it("shows the server's text for a failed drive", async () => {
    const app = await renderFailedDrive();

    await app.pressButton('Open Track session');

    expect(await screen.findByText('This drive is too large.')).toBeOnTheScreen();
  });

  it('shows download progress for an online-only drive', async () => {
    const app = await renderOnlineOnlyDrive();
    app.requests.interceptOnce('getChunks', stallRequest);

    await app.pressButton('Open Track session');

    expect(await screen.findByRole('progressbar', { name: 'Download progress' })).toBeOnTheScreen();
  });

  it('downloads by itself once the phone is back online', async () => {
    const app = await renderOnlineOnlyDrive();
    await app.setOnline(false);
    await app.pressButton('Open Track session');
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();

    await app.setOnline(true);

    expect(await screen.findByRole('heading', { name: 'Highlights' })).toBeOnTheScreen();
  });

  it('leads to sign-in when the owner is signed out', async () => {
    const app = await renderOnlineOnlyDrive();
    await app.runAction(app.runtime.accountSession.signOut);
    await app.pressButton('Open Track session');

    await app.pressButton('Sign in');

    expect(app.getPathname()).toBe('/settings/account/sign-in');
    expect(
      screen.queryByText('This drive is stored online', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});

describe('deleting a synced drive while offline', () => {
  async function openDeleteConfirmation() {
    const app = await renderHistory();
    await app.setOnline(false);
    fireEvent(await screen.findByRole('button', { name: 'Open Track session' }), 'accessibilityAction');
    return app;
  }

  it('says beforehand that its links still work', async () => {
    await openDeleteConfirmation();

    expect(
      await screen.findByText(
        /once this phone is back online\. Until then, anyone with a link or access can still see it/,
      ),
    ).toBeOnTheScreen();
  });

  it('shows a notice until the delete is sent', async () => {
    const app = await openDeleteConfirmation();
    await app.pressButton(/^Delete/);
    expect(await screen.findByText('1 deleted item still online')).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.queryByText('1 deleted item still online')).not.toBeOnTheScreen();
  });
});

it('shows a notice while a delete waits for an upload', async () => {
  const app = await renderHistory();
  const [syncedDrive] = await app.listDrives();
  app.requests.interceptOnce('putChunk', stallRequest);
  await app.runAction(() => app.storeDrive());

  await app.runAction(() => app.runtime.driveRepository.deleteDrive(syncedDrive.id));

  expect(
    await screen.findByText('Share links and access still work until the current upload ends.'),
  ).toBeOnTheScreen();
});

describe('sharing a drive that has no online copy', () => {
  it.each([
    { ownerId: null, buttonName: 'Add', expectedText: 'Add 1 drive to your account?' },
    { ownerId: 'another-user', buttonName: 'Account', expectedText: 'Sign out' },
  ])('leads to "$expectedText" for ownerId $ownerId', async ({ ownerId, buttonName, expectedText }) => {
    const app = await renderSyncApp({
      url: '/history',
      prepare: (phone) => phone.storeDrive({ row: { owner_id: ownerId } }),
    });
    await app.pressButton('Open Track session');
    await app.pressButton('Share link');

    await app.pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
