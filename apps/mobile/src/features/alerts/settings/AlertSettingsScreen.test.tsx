import { IMPERIAL_UNITS } from '@engine-telemetry/core/telemetry/units';
import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { getNotificationTitles, isAlarmPlaying } from '../../../../test/runtime/alertRecords';
import { renderApp } from '../../../../test/screens/renderApp';
import { renderLiveApp } from '../../../../test/screens/renderLiveApp';

const url = '/settings/alerts';

function getRules({ runtime }) {
  return runtime.preferences.store.getState().alertSettings.rules;
}

async function typeOilPressureLimit({ user }, text) {
  await user.press(screen.getByRole('button', { name: /^Edit low oil pressure limit/ }));
  await user.paste(screen.getByLabelText('Limit in bar'), text);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

function renderWithPermission(status) {
  return renderApp({
    url,
    prepare: ({ services }) => services.notifier.permissionStore.setState({ status }),
  });
}

it('steps a threshold in Fahrenheit and stores it in Celsius', async () => {
  const app = await renderApp({ url, preferences: { units: IMPERIAL_UNITS } });

  await app.user.press(screen.getByRole('button', { name: 'Increase oil temperature limit' }));

  expect(screen.getByText('249')).toBeOnTheScreen();
  expect(getRules(app).oilTemp.threshold).toBeCloseTo(120.56);
});

it('counts a step that is made while the previous one is being saved', async () => {
  const { runtime, pressButton } = await renderApp({ url });
  jest.spyOn(runtime.preferences, 'updatePreferences').mockReturnValue(new Promise(() => undefined));

  await pressButton('Increase oil temperature limit');
  await pressButton('Increase oil temperature limit');

  expect(screen.getByText('122')).toBeOnTheScreen();
});

it('shows the saved threshold again when a step cannot be saved', async () => {
  const { runtime, pressButton } = await renderApp({ url });
  jest.spyOn(runtime.preferences, 'updatePreferences').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Increase oil temperature limit');

  expect(screen.getByText('120')).toBeOnTheScreen();
});

it('hides the slider from screen readers, whose adjustments it would not save', async () => {
  await renderApp({ url });

  const slider = screen.getByLabelText('oil temperature limit', { includeHiddenElements: true });

  expect(isHiddenFromAccessibility(slider)).toBe(true);
});

it('shows a hysteresis of 3 °C as 5.4 °F', async () => {
  await renderApp({ url, preferences: { units: IMPERIAL_UNITS } });

  expect(screen.getByText('5.4')).toBeOnTheScreen();
});

it('accepts a threshold typed with a decimal comma', async () => {
  const app = await renderApp({ url });

  await typeOilPressureLimit(app, '2,5');

  expect(getRules(app).oilPress.threshold).toBe(2.5);
});

it('names the range beside a typed threshold that is outside it', async () => {
  await typeOilPressureLimit(await renderApp({ url }), '25');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0.5 to 5.0.');
});

it('switches a rule on', async () => {
  const app = await renderApp({ url });

  await app.user.press(screen.getByRole('switch', { name: 'Overboost' }));

  expect(getRules(app).boost.isEnabled).toBe(true);
});

it('sends a test alert', async () => {
  const app = await renderApp({ url });

  await app.user.press(screen.getByRole('button', { name: 'Send a test alert' }));

  expect(getNotificationTitles(app)).toEqual(['Test alert']);
});

it('requests notification permission that is undetermined', async () => {
  const { services, user } = await renderWithPermission('undetermined');

  await user.press(await screen.findByRole('button', { name: 'Allow' }));

  expect(await services.notifier.getPermissionStatus()).toBe('granted');
});

it('opens the system settings for notification permission that is denied', async () => {
  const { services, user } = await renderWithPermission('denied');

  await user.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(services.systemUi.store.getState().settingsOpenCount).toBe(1);
});

it('removes the notice when the user returns from granting permission', async () => {
  const { services, advanceTime } = await renderWithPermission('denied');
  const notice = await screen.findByText('Notifications are off');

  services.notifier.permissionStore.setState({ status: 'granted' });
  await act(async () => services.appLifecycle.setInForeground(true));
  await advanceTime(0);

  expect(notice).not.toBeOnTheScreen();
});

it('locks the rules while the car moves', async () => {
  await renderLiveApp({ url, channelOverrides: { speed: 50 } });

  expect(screen.getByRole('switch', { name: 'Oil temperature' })).toBeDisabled();
});

it('lets the banner silence the alarm on a locked screen', async () => {
  const app = await renderLiveApp({ url });
  await app.sendValues({ speed: 50, oilTemp: 122 }, 3_000);

  await app.user.press(screen.getByRole('button', { name: /Oil too hot: 122 °C/ }));

  expect(isAlarmPlaying(app)).toBe(false);
});
