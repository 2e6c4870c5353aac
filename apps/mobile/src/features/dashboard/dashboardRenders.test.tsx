import { screen } from '@testing-library/react-native';

import { countDashboardRenders } from '../../../test/screens/countDashboardRenders';

const OPTIONS = { seed: 1, secondCount: 3, hasAlertAndRecording: true };

describe('at 384 frames/s with an alert and a recording', () => {
  it('commits at most 10 times a second', async () => {
    const { maxCommitsPerSecond } = await countDashboardRenders(OPTIONS);

    expect(screen.getByText('Tap to silence')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(maxCommitsPerSecond).toBeGreaterThan(5);
    expect(maxCommitsPerSecond).toBeLessThanOrEqual(10);
  });

  it('renders a tile only when what it shows changes', async () => {
    const { tileRenderCount, tileChangeCount } = await countDashboardRenders(OPTIONS);

    expect(tileChangeCount).toBeGreaterThan(0);
    expect(tileRenderCount).toBe(tileChangeCount);
  });
});
