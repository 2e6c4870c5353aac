import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/screens/renderApp';
import { renderLiveApp } from '../../../test/screens/renderLiveApp';

async function selectOptions(rowName, optionNames) {
  const { runtime, user } = await renderApp({ url: '/settings' });
  await user.press(screen.getByRole('button', { name: rowName }));
  for (const name of optionNames) await user.press(screen.getByRole('radio', { name }));
  return runtime.preferences.store.getState();
}

it('switches the pressure unit together with the unit system', async () => {
  const { units } = await selectOptions(/Units/, ['Imperial']);

  expect(units).toEqual({ unitSystem: 'imperial', pressureUnit: 'psi' });
});

it('keeps a pressure unit that was set apart from the unit system', async () => {
  const { units } = await selectOptions(/Units/, ['kPa', 'Imperial']);

  expect(units).toEqual({ unitSystem: 'imperial', pressureUnit: 'kPa' });
});

it('applies the light appearance', async () => {
  await selectOptions(/Appearance/, ['Light']);

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#0B0E12' });
});

it('passes the appearance on to the system', async () => {
  const { services } = await renderApp({ preferences: { appearance: 'light' } });

  expect(services.systemUi.store.getState().appearance).toBe('light');
});

it('locks the settings while the car moves', async () => {
  await renderLiveApp({ url: '/settings', channelOverrides: { speed: 50 } });

  expect(screen.getByText('Parked only')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Units/ })).toBeDisabled();
});

it('shows the safety and non-affiliation text in About', async () => {
  await renderApp({ url: '/settings/about' });

  expect(screen.getByText('Not a certified instrument')).toBeOnTheScreen();
  expect(screen.getByText('Not affiliated with the maker of your ECU.')).toBeOnTheScreen();
});
