import { ApiError, NetworkError } from '@engine-telemetry/core/api/apiErrors';
import type { CreatedShareLink } from '@engine-telemetry/core/api/sharingEndpoints';
import { act, screen } from '@testing-library/react-native';

import { renderSharingApp } from '../../../test/screens/renderSharingApp';

const LINK: CreatedShareLink = {
  id: 'link',
  driveId: 'drive',
  includeRoute: false,
  createdAt: Date.parse('2027-01-03T15:02Z'),
  expiresAt: Date.parse('2027-01-10T15:02Z'),
  url: 'https://telemetry.example.com/s/token',
};

async function renderSheet(preferences = {}) {
  const api = {
    listShareLinks: jest.fn().mockResolvedValue([]),
    createShareLink: jest.fn().mockResolvedValue(LINK),
    revokeShareLink: jest.fn(),
  };
  const app = await renderSharingApp(api, preferences);
  await app.openRoute(async ({ storeDrive }) => `/drives/${await storeDrive()}`);
  await app.pressButton('Share link');
  return { ...app, api };
}

async function renderSheetWithNewLink() {
  const sheet = await renderSheet();
  sheet.api.listShareLinks.mockResolvedValue([LINK]);
  await sheet.pressButton('Create link');
  return sheet;
}

describe('creating a link', () => {
  it('asks for 7 days without the route by default', async () => {
    const { api } = await renderSheetWithNewLink();

    expect(await screen.findByText('Expires 10 January · no route')).toBeOnTheScreen();
    expect(api.createShareLink.mock.lastCall[2]).toEqual({ expiresInDays: 7, includeRoute: false });
  });

  it.each([
    ['30 days', 30],
    ['Never', null],
  ])('asks for "%s" with the route when they are chosen', async (name, expiresInDays) => {
    const { api, user, pressButton } = await renderSheet();

    await user.press(screen.getByRole('radio', { name }));
    await user.press(screen.getByRole('switch', { name: 'Include route' }));
    await pressButton('Create link');

    expect(api.createShareLink.mock.lastCall[2]).toEqual({ expiresInDays, includeRoute: true });
  });

  it.each([
    ['Copy link', 'copiedText'],
    ['Send link', 'sharedText'],
  ])('passes the URL to the system with "%s"', async (name, stateKey) => {
    const { services, pressButton } = await renderSheetWithNewLink();

    await pressButton(name);

    expect(services.systemUi.store.getState()).toMatchObject({ [stateKey]: LINK.url });
  });

  it('works for a synced drive after sync has been turned off', async () => {
    const { runtime, pressButton } = await renderSheet();
    await act(() => runtime.preferences.updatePreferences({ syncEnabled: false }));

    await pressButton('Create link');

    expect(await screen.findByText(LINK.url)).toBeOnTheScreen();
  });

  it.each([
    [/Can't create a link right now/, new NetworkError()],
    [/Your sign-in has expired/, new ApiError({ status: 401, message: 'Sign in again.' })],
  ])('shows %s when the request fails', async (text, error) => {
    const { api, pressButton } = await renderSheet();
    api.createShareLink.mockRejectedValue(error);

    await pressButton('Create link');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe('revoking a link', () => {
  it('removes it and its URL once the server confirms', async () => {
    const { api, pressButton } = await renderSheetWithNewLink();
    await pressButton('Revoke link: Created 3 January 15:02');
    api.listShareLinks.mockResolvedValue([]);

    await pressButton('Revoke link');

    expect(await screen.findByText('This drive has no active links.')).toBeOnTheScreen();
    expect(screen.queryByText(LINK.url)).not.toBeOnTheScreen();
    expect(api.revokeShareLink).toHaveBeenCalledWith(expect.any(String), 'link');
  });

  it('says that it may still work when the request fails', async () => {
    const { api, pressButton } = await renderSheetWithNewLink();
    api.revokeShareLink.mockRejectedValue(new NetworkError());

    await pressButton('Revoke link: Created 3 January 15:02');
    await pressButton('Revoke link');

    expect(await screen.findByText(/The link may still work/)).toBeOnTheScreen();
  });
});

it('offers a link only after the next step has synced the drive', async () => {
  const { pressButton, advanceTime } = await renderSheet({ syncEnabled: false });
  expect(screen.queryByRole('button', { name: 'Create link' })).not.toBeOnTheScreen();

  await pressButton('Turn on');
  await advanceTime(0);

  expect(await screen.findByText('This drive has no active links.')).toBeOnTheScreen();
});
