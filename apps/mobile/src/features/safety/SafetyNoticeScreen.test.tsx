import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

it('shows the safety notice instead of a deep link until it is acknowledged', async () => {
  await renderApp({ url: '/settings/alerts', preferences: { safetyAcknowledged: false } });

  expect(screen.getByRole('heading', { name: 'Before you drive' })).toBeOnTheScreen();
});
