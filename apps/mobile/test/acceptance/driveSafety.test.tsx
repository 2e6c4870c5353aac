import { screen } from '@testing-library/react-native';

import { renderLiveApp } from '../screens/renderLiveApp';

it('acceptance check 12: drive safety', async () => {
  const { user, getPathname } = await renderLiveApp({ channelOverrides: { speed: 50 } });

  await user.longPress(screen.getByRole('button', { name: /^Speed, 50 km\/h/ }));

  expect(getPathname()).toBe('/');
  expect(screen.getByText('Parked only')).toBeOnTheScreen();
});
