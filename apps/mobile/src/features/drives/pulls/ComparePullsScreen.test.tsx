import { screen } from '@testing-library/react-native';

import { createColumn, repeatValue, toChunks } from '../../../../../../packages/core/test/sampleColumns';
import { storeDrive } from '../../../../test/data/storeDrive';
import { storeVehicle } from '../../../../test/data/storeVehicle';
import { dragCursor } from '../../../../test/screens/chartGestures';
import { renderDriveDetail } from '../../../../test/screens/renderDriveDetail';

/** Every 10 s, a pull from 3,000 to 6,900 rpm. Boost is `boostAt5000Rpm` scaled by the engine speed. */
function createPullColumns(pullCount: number, boostAt5000Rpm = 1) {
  const sampleCount = pullCount * 100;
  const isPulling = (index: number) => index % 100 < 40;
  const getRpm = (index: number) => (isPulling(index) ? 3_000 + (index % 100) * 100 : 3_000);
  return {
    rpm: createColumn(sampleCount, getRpm),
    tps: createColumn(sampleCount, (index) => (isPulling(index) ? 100 : 0)),
    boost: createColumn(sampleCount, (index) => (boostAt5000Rpm * getRpm(index)) / 5_000),
    afr: repeatValue(11.8, sampleCount),
    ignitionAngle: repeatValue(14, sampleCount),
  };
}

async function renderComparison(columns, options?) {
  const app = await renderDriveDetail(columns, options);
  await app.user.press(screen.getByRole('button', { name: /Compare pulls/ }));
  await screen.findByRole('heading', { name: 'This drive' });
  await app.advanceTime(0);
  return app;
}

/** Gives the stored drive a vehicle with one more drive, and adds a drive without a vehicle. */
async function storeOtherDrives({ runtime, services }) {
  const vehicleId = await storeVehicle({ runtime, services });
  const chunks = toChunks(createPullColumns(1, 0.8));
  await storeDrive(runtime.database, { name: 'Stock tune', chunks });
  await services.sqlDatabase.runStatement('UPDATE drives SET vehicle_id = ?', [vehicleId]);
  await storeDrive(runtime.database, { name: 'Other car', chunks });
}

describe('Compare pulls', () => {
  it('starts with two pulls of the drive', async () => {
    await renderComparison(createPullColumns(3));

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('shows boost, mixture and ignition angle at the RPM of the cursor', async () => {
    await renderComparison(createPullColumns(1));

    await dragCursor('pull-scrub', 0.75);

    expect(screen.getByLabelText('Cursor RPM')).toHaveAccessibilityValue({ text: '6,000 rpm' });
    expect(
      screen.getByLabelText('Pull 1, Track session at 0:00, Boost 1.20, AFR 11.8, Ignition angle 14.0'),
    ).toBeOnTheScreen();
  });

  it('refuses a fifth pull', async () => {
    const { user } = await renderComparison(createPullColumns(5));

    for (const name of [/0:20/, /0:30/, /0:40/]) await user.press(screen.getByRole('checkbox', { name }));

    expect(screen.getByText('Four pulls at most. Remove one first.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /0:40/ })).not.toBeChecked();
  });

  it('adds a pull from another drive of the vehicle', async () => {
    const { user } = await renderComparison(createPullColumns(1), { prepare: storeOtherDrives });

    await user.press(screen.getByRole('button', { name: /Stock tune/ }));
    await user.press(await screen.findByRole('checkbox', { checked: false }));
    await user.press(screen.getByRole('button', { name: 'Done' }));

    expect(await screen.findByLabelText(/Pull 2, Stock tune at 0:00, Boost 0.80/)).toBeOnTheScreen();
  });

  it('offers only the other drives of the same vehicle', async () => {
    await renderComparison(createPullColumns(1), { prepare: storeOtherDrives });

    expect(screen.getByRole('button', { name: /1 pull/ })).toHaveTextContent(/Stock tune/);
  });

  it('asks for a pull when the last one is removed', async () => {
    const { user } = await renderComparison(createPullColumns(1));

    await user.press(screen.getByRole('button', { name: 'Remove pull 1' }));

    expect(screen.getByText('No pulls chosen')).toBeOnTheScreen();
  });

  it('explains that pulls without boost, mixture and ignition angle cannot be compared', async () => {
    const { rpm, tps } = createPullColumns(1);

    await renderComparison({ rpm, tps, boost: repeatValue(null, 100).fill(0, 60) });

    expect(screen.getByText('Nothing to compare')).toBeOnTheScreen();
  });
});
