import { ApiError, NetworkError } from '@engine-telemetry/core/api/apiErrors';
import type { ListedDrive } from '@engine-telemetry/core/api/driveEndpoints';
import type { SharedVehicle } from '@engine-telemetry/core/api/sharingEndpoints';
import { generateDrive } from '@engine-telemetry/core/dev/generateDrive';
import { summarizeDrive } from '@engine-telemetry/core/drives/summarizeDrive';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/screens/renderApp';
import { renderSharingApp } from '../../../../test/screens/renderSharingApp';

const NOT_FOUND_ERROR = new ApiError({ status: 404, message: 'Not found.' });
const RECORDING = generateDrive({ seed: 1, durationMs: 30_000, hasRoute: false });

const VEHICLE: SharedVehicle = {
  id: 'vehicle',
  name: 'Track MX-5',
  make: 'Mazda',
  model: 'MX-5',
  year: 1994,
  createdAt: 0,
  updatedAt: 0,
  ownerEmail: 'sam@example.com',
  includeRoute: false,
  driveCount: 1,
  lastDriveAt: RECORDING.startedAt,
};

async function renderVehicles() {
  const { summary, overview } = await summarizeDrive({
    ...RECORDING,
    yieldToEventLoop: () => Promise.resolve(),
  });
  const drive: ListedDrive = {
    id: 'drive',
    name: 'Dyno run',
    vehicleId: VEHICLE.id,
    vehicleName: VEHICLE.name,
    startedAt: RECORDING.startedAt,
    endedAt: RECORDING.startedAt + 30_000,
    updatedAt: 0,
    state: 'complete',
    gpsEnabled: true,
    sampleCount: RECORDING.sampleCount,
    summary,
  };
  const api = {
    listSharedVehicles: jest.fn().mockResolvedValue([VEHICLE]),
    listDrives: jest.fn().mockResolvedValue({ drives: [drive], nextCursor: null }),
    getDrive: jest
      .fn()
      .mockResolvedValue({ drive, overview, alertEvents: [], role: 'grantee', includeRoute: false }),
    getChunks: jest.fn().mockResolvedValue({ chunks: RECORDING.chunks }),
  };
  const app = await renderSharingApp(api);

  async function pressButtons(...names: RegExp[]) {
    for (const name of names) await app.pressButton(name);
  }
  const openDrive = () => pressButtons(/Shared with me/, /Track MX-5/, /Dyno run/);
  return { ...app, api, drive, pressButtons, openDrive };
}

describe('Shared with me', () => {
  it('is hidden without an account', async () => {
    await renderApp({ url: '/vehicles' });

    expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
    expect(screen.queryByText('Shared with me')).not.toBeOnTheScreen();
  });

  it('names the address to invite when nothing is shared', async () => {
    const { api, pressButtons } = await renderVehicles();
    api.listSharedVehicles.mockResolvedValue([]);

    await pressButtons(/Shared with me/);

    expect(await screen.findByText(/Ask the owner to invite owner@example.com/)).toBeOnTheScreen();
  });

  it('shows a failure, not an empty list, and reloads when the network returns', async () => {
    const { api, services, pressButtons } = await renderVehicles();
    api.listSharedVehicles.mockRejectedValue(new NetworkError());
    await pressButtons(/Shared with me/);
    await screen.findByText("Can't load shared vehicles");

    api.listSharedVehicles.mockResolvedValue([VEHICLE]);
    await act(async () => services.networkMonitor.setOnline(true));

    expect(await screen.findByText('sam@example.com')).toBeOnTheScreen();
  });

  it('asks to sign in again when the session has expired', async () => {
    const { api, pressButtons } = await renderVehicles();
    api.listSharedVehicles.mockRejectedValue(new ApiError({ status: 401, message: 'Sign in again.' }));

    await pressButtons(/Shared with me/);

    expect(await screen.findByText('Your sign-in has expired')).toBeOnTheScreen();
  });
});

describe('the history of a shared vehicle', () => {
  it('requests the next page at the end of the list', async () => {
    const { api, drive, pressButtons, advanceTime } = await renderVehicles();
    api.listDrives.mockResolvedValueOnce({
      drives: [{ ...drive, id: 'newer', name: 'Shakedown' }],
      nextCursor: 'cursor',
    });
    await pressButtons(/Shared with me/, /Track MX-5/);

    fireEvent(await screen.findByText('Shakedown'), 'endReached');
    await advanceTime(0);

    expect(api.listDrives).toHaveBeenLastCalledWith(expect.any(String), {
      vehicleId: 'vehicle',
      cursor: 'cursor',
    });
  });

  it('disappears when the app returns to the foreground after a revocation', async () => {
    const { api, services, pressButtons } = await renderVehicles();
    await pressButtons(/Shared with me/, /Track MX-5/);
    await screen.findByText('Dyno run');

    api.listDrives.mockRejectedValue(NOT_FOUND_ERROR);
    await act(async () => services.appLifecycle.setInForeground(true));

    expect(await screen.findByText('No longer shared with you')).toBeOnTheScreen();
    expect(screen.queryByText('Dyno run')).not.toBeOnTheScreen();
  });
});

describe('a shared drive', () => {
  it('has no action that changes it', async () => {
    const { openDrive } = await renderVehicles();

    await openDrive();

    expect(await screen.findByRole('heading', { name: 'Highlights' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Rename|Assign|Share|Delete|More actions/ }),
    ).not.toBeOnTheScreen();
  });

  it('says that its route is withheld', async () => {
    const { openDrive } = await renderVehicles();

    await openDrive();

    expect(await screen.findByText('Route not shared')).toBeOnTheScreen();
  });

  it('is read without a write to the phone', async () => {
    const { api, runtime, openDrive } = await renderVehicles();
    const onChange = jest.fn();
    runtime.database.subscribeToChanges(onChange);

    await openDrive();

    expect(api.getChunks).toHaveBeenCalledWith(expect.any(String), 'drive', {
      firstChunkIndex: 0,
      chunkCount: 1,
    });
    expect(onChange).not.toHaveBeenCalled();
  });

  it('leads to sign-in without a second set of tabs when the session has expired', async () => {
    const { api, openDrive, pressButtons, getPathname } = await renderVehicles();
    api.getDrive.mockRejectedValue(new ApiError({ status: 401, message: 'Sign in again.' }));
    await openDrive();

    await pressButtons(/^Sign in$/);

    expect(getPathname()).toBe('/settings/account/sign-in');
    expect(screen.getAllByLabelText('History', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('compares its pulls with the other drives of the vehicle', async () => {
    const { api, openDrive, pressButtons } = await renderVehicles();
    await openDrive();

    await pressButtons(/Compare pulls/);

    expect(await screen.findByRole('heading', { name: 'Compare pulls' })).toBeOnTheScreen();
    expect(api.listDrives.mock.lastCall[1]).toMatchObject({ vehicleId: 'vehicle', filter: 'withPulls' });
  });
});
