import { ApiError, NetworkError } from '@engine-telemetry/core/api/apiErrors';
import type { Grant } from '@engine-telemetry/core/api/sharingEndpoints';
import { act, screen } from '@testing-library/react-native';

import { connectSimulator } from '../../../../test/runtime/connectSimulator';
import { renderSharingApp } from '../../../../test/screens/renderSharingApp';

const ACTIVE_GRANT: Grant = {
  id: 'grant',
  vehicleId: 'vehicle',
  granteeEmail: 'tuner@example.com',
  status: 'active',
  includeRoute: true,
  createdAt: Date.parse('2027-01-03T10:00Z'),
};

async function renderAccess({ grants = [] as Grant[], preferences = {} } = {}) {
  const api = {
    listGrants: jest.fn().mockResolvedValue(grants),
    createGrant: jest.fn(),
    revokeGrant: jest.fn(),
  };
  const app = await renderSharingApp(api, preferences);
  await app.openRoute(async ({ storeVehicle }) => `/vehicles/${await storeVehicle()}/access`);

  const typeEmail = async (email: string) =>
    app.user.type(await screen.findByLabelText('Their e-mail'), email);
  async function sendInvitation(email: string) {
    await typeEmail(email);
    await app.pressButton('Send invitation');
  }
  return { ...app, api, typeEmail, sendInvitation };
}

describe('inviting', () => {
  it('sends the address in its normal form, without routes by default', async () => {
    const { api, sendInvitation } = await renderAccess();
    api.createGrant.mockResolvedValue(ACTIVE_GRANT);

    await sendInvitation(' Tuner@Example.com ');

    expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
    expect(api.createGrant.mock.lastCall[2]).toEqual({ email: 'tuner@example.com', includeRoute: false });
  });

  it('includes routes when the switch is on', async () => {
    const { api, user, sendInvitation } = await renderAccess();
    api.createGrant.mockResolvedValue(ACTIVE_GRANT);

    await user.press(await screen.findByRole('switch', { name: 'Include routes' }));
    await sendInvitation('tuner@example.com');

    expect(api.createGrant.mock.lastCall[2]).toMatchObject({ includeRoute: true });
  });

  it('starts the next invitation with an empty field and no error', async () => {
    const { api, sendInvitation, typeEmail } = await renderAccess();
    api.createGrant.mockResolvedValue(ACTIVE_GRANT);
    await sendInvitation('tuner@example.com');

    await typeEmail('g');

    expect(screen.getByLabelText('Their e-mail')).toHaveDisplayValue('g');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('refuses an incomplete address without a request', async () => {
    const { api, sendInvitation } = await renderAccess();

    await sendInvitation('tuner@example');

    expect(await screen.findByText('Enter an e-mail address like name@example.com.')).toBeOnTheScreen();
    expect(api.createGrant).not.toHaveBeenCalled();
  });

  it.each([
    [
      'This person already has access.',
      new ApiError({ status: 409, message: 'This person already has access.', field: 'email' }),
    ],
    ["Can't send the invitation right now. Check your connection and try again.", new NetworkError()],
  ])('shows "%s" and keeps the address', async (message, error) => {
    const { api, sendInvitation } = await renderAccess();
    api.createGrant.mockRejectedValue(error);

    await sendInvitation('tuner@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Their e-mail')).toHaveDisplayValue('tuner@example.com');
  });

  it('clears "already has access" when that access is revoked', async () => {
    const { api, sendInvitation, pressButton } = await renderAccess({ grants: [ACTIVE_GRANT] });
    const message = 'This person already has access.';
    api.createGrant.mockRejectedValue(new ApiError({ status: 409, message, field: 'email' }));
    await sendInvitation('tuner@example.com');
    await screen.findByText(message);
    api.listGrants.mockResolvedValue([{ ...ACTIVE_GRANT, status: 'revoked' }]);

    await pressButton('Revoke tuner@example.com');
    await pressButton('Revoke access');

    expect(await screen.findByText('Access revoked')).toBeOnTheScreen();
    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });

  it('asks before a typed address is lost', async () => {
    const { typeEmail, pressButton } = await renderAccess();
    await typeEmail('tuner');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is disabled while the car moves', async () => {
    const app = await renderAccess();

    await act(() => connectSimulator(app, { speed: 50 }));

    expect(await screen.findByRole('button', { name: 'Send invitation' })).toBeDisabled();
  });
});

describe('the list', () => {
  it('shows each grantee with their status', async () => {
    await renderAccess({
      grants: [ACTIVE_GRANT, { ...ACTIVE_GRANT, id: 'other', status: 'invited', includeRoute: false }],
    });

    expect(await screen.findByText('Active since 3 January · with routes')).toBeOnTheScreen();
    expect(screen.getByText('Invited 3 January')).toBeOnTheScreen();
  });

  it('shows a confirmed revocation even when the list cannot be reloaded', async () => {
    const { api, pressButton } = await renderAccess({ grants: [ACTIVE_GRANT] });
    await pressButton('Revoke tuner@example.com');
    api.listGrants.mockRejectedValue(new NetworkError());

    await pressButton('Revoke access');

    expect(await screen.findByText('Access revoked')).toBeOnTheScreen();
    expect(api.revokeGrant).toHaveBeenCalledWith(expect.any(String), 'grant');
  });

  it('does not report a revocation that the server has not confirmed', async () => {
    const { api, pressButton } = await renderAccess({ grants: [ACTIVE_GRANT] });
    api.revokeGrant.mockRejectedValue(new NetworkError());

    await pressButton('Revoke tuner@example.com');
    await pressButton('Revoke access');

    expect(await screen.findByText(/They may still have access/)).toBeOnTheScreen();
    expect(screen.queryByText('Access revoked')).not.toBeOnTheScreen();
  });
});

it('offers to turn on sync for a vehicle that is not online, and then shows the form', async () => {
  const { pressButton, advanceTime } = await renderAccess({ preferences: { syncEnabled: false } });

  await pressButton('Turn on sync');
  await advanceTime(0);

  expect(await screen.findByText('Only you')).toBeOnTheScreen();
});

it('hides the grantees after sign-out', async () => {
  const { runtime } = await renderAccess({ grants: [ACTIVE_GRANT] });
  await screen.findByText('tuner@example.com');

  await act(() => runtime.accountSession.signOut());

  expect(screen.getByText('You are signed out')).toBeOnTheScreen();
  expect(screen.queryByText('tuner@example.com')).not.toBeOnTheScreen();
});
