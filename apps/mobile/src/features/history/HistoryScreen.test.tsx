import { IMPERIAL_UNITS } from '@engine-telemetry/core/telemetry/units';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { OIL_ALERT_EVENT, storeDrive } from '../../../test/data/storeDrive';
import { storeVehicle } from '../../../test/data/storeVehicle';
import { renderApp } from '../../../test/screens/renderApp';

const EMPTY_TEXT = 'No drives yet – tap Record on the dashboard.';

function renderHistory(drives, options = {}) {
  return renderApp({
    url: '/history',
    async prepare({ runtime, services }) {
      await storeVehicle({ runtime, services }, { id: 'silvia', name: 'Silvia S15' });
      for (const drive of drives) await storeDrive(runtime.database, drive);
    },
    ...options,
  });
}

const getRowCount = () => screen.UNSAFE_getByType(FlashList.type).props.data.length;

describe('History', () => {
  it('leads from the empty state to the dashboard', async () => {
    const { user, getPathname } = await renderHistory([]);
    await screen.findByText(EMPTY_TEXT);

    await user.press(screen.getByRole('button', { name: 'Go to dashboard' }));

    expect(getPathname()).toBe('/');
  });

  it('shows the day, time, vehicle, duration, maxima and sync state of a drive', async () => {
    await renderHistory([{ row: { vehicle_id: 'silvia' } }], { preferences: { units: IMPERIAL_UNITS } });

    for (const text of ['Today', 'Track session', '11:05 · Silvia S15', '0:00', '210', '190', 'Local']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    { text: 'Interrupted', drive: { row: { state: 'interrupted' } } },
    { text: '1 alert', drive: { alertEvents: [OIL_ALERT_EVENT] } },
  ])('marks a drive with "$text"', async ({ text, drive }) => {
    await renderHistory([drive, { name: 'Other drive' }]);

    expect(await screen.findAllByText(text)).toHaveLength(1);
  });

  it('filters by vehicle', async () => {
    const { user, advanceTime } = await renderHistory([
      { name: 'Assigned', row: { vehicle_id: 'silvia' } },
      { name: 'Unassigned' },
    ]);

    await user.press(await screen.findByRole('radio', { name: 'Silvia S15' }));
    await advanceTime(0);

    expect(screen.getByText('Assigned')).toBeOnTheScreen();
    expect(screen.queryByText('Unassigned')).not.toBeOnTheScreen();
  });

  it('shows all drives again when the selected vehicle is deleted', async () => {
    const { user, runtime } = await renderHistory([{ name: 'Unassigned' }]);
    await user.press(await screen.findByRole('radio', { name: 'Silvia S15' }));
    await screen.findByText('No drives with Silvia S15 yet');

    await act(() => runtime.vehicleRepository.deleteVehicle('silvia', 0));

    expect(await screen.findByText('Unassigned')).toBeOnTheScreen();
  });

  it('loads the next 20 drives at the end of the list', async () => {
    const { advanceTime } = await renderHistory(new Array(100).fill({}));
    await screen.findByText('Today');
    const initialRowCount = getRowCount();

    fireEvent(screen.getByText('Today'), 'endReached');
    await advanceTime(0);

    expect(getRowCount() - initialRowCount).toBe(20);
  });

  it('deletes a drive after confirmation', async () => {
    const { user } = await renderHistory([{}]);

    await user.press(await screen.findByRole('button', { name: 'Delete Track session' }));
    await user.press(screen.getByLabelText('Delete'));

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it('keeps the drive when the confirmation is cancelled', async () => {
    const { user, runtime } = await renderHistory([{}]);

    await user.press(await screen.findByRole('button', { name: 'Delete Track session' }));
    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(await runtime.driveRepository.getStorageUsage()).toMatchObject({ driveCount: 1 });
  });

  it('refuses to delete while the car moves', async () => {
    const { user, runtime } = await renderHistory([{}]);
    act(() => runtime.parkedLock.reportGpsSpeed(50, 0));

    await user.press(await screen.findByRole('button', { name: 'Delete Track session' }));

    expect(screen.getByText('Parked only')).toBeOnTheScreen();
    expect(screen.queryByText('Delete this drive?')).not.toBeOnTheScreen();
  });

  it('offers to try again after a failed read', async () => {
    const listDrives = jest.fn().mockRejectedValue(new Error('I/O error'));
    const { user } = await renderApp({
      url: '/history',
      prepare: ({ runtime }) => Object.assign(runtime.driveRepository, { listDrives }),
    });
    await screen.findByText("Couldn't read your drives");

    listDrives.mockResolvedValue([]);
    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it('leads from the warning above 1 GB to Storage', async () => {
    const { user, getPathname } = await renderHistory([{ row: { stored_byte_count: 1.2e9 } }]);
    await screen.findByText('Drives take up 1.20 GB');

    await user.press(screen.getByRole('button', { name: 'Manage' }));

    expect(getPathname()).toBe('/settings/storage');
  });
});
