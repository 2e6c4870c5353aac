import { screen } from '@testing-library/react-native';

import { storeDrive } from '../../../test/data/storeDrive';
import { renderApp } from '../../../test/screens/renderApp';
import { storeSyncedDrive } from '../../../test/sync/storeSyncedDrive';

async function renderStorage(prepare) {
  const app = await renderApp({ url: '/settings/storage', prepare });
  await screen.findByText('Largest drives');
  return app;
}

describe('Storage', () => {
  it.each([
    { byteCount: 1_000_000_000, warningCount: 0 },
    { byteCount: 1_000_000_001, warningCount: 1 },
  ])('shows $warningCount warnings at $byteCount bytes', async ({ byteCount, warningCount }) => {
    await renderStorage(({ runtime }) =>
      storeDrive(runtime.database, { row: { stored_byte_count: byteCount } }),
    );

    expect(screen.queryAllByText('Drives take up more than 1 GB')).toHaveLength(warningCount);
  });

  it('offers only deletion for a drive without an online copy', async () => {
    await renderStorage(({ runtime }) => storeDrive(runtime.database));

    expect(screen.getByRole('button', { name: 'Delete Track session' })).toBeOnTheScreen();
    expect(screen.queryByText('Remove')).not.toBeOnTheScreen();
  });

  it('removes a synced drive from this phone and keeps it in History', async () => {
    const { user } = await renderStorage(storeSyncedDrive);

    await user.press(screen.getByRole('button', { name: 'Remove Track session from this phone' }));
    await user.press(screen.getByRole('button', { name: 'Remove from this phone' }));
    await screen.findByText('No drives on this phone');
    await user.press(screen.getByLabelText('History'));

    expect(await screen.findByText('Online only')).toBeOnTheScreen();
  });
});
