import { screen } from '@testing-library/react-native';

import { getNotificationTitles, readAlertEvents } from '../runtime/alertRecords';
import { renderLiveApp } from '../screens/renderLiveApp';

async function renderAfterOilSequence(oilTemps) {
  const app = await renderLiveApp();
  for (const oilTemp of oilTemps) await app.sendValues({ oilTemp }, 3_000);
  return app;
}

it('acceptance check 4: oil alert and re-arm', async () => {
  const app = await renderAfterOilSequence([121, 118, 121]);

  expect(getNotificationTitles(app)).toEqual(['Oil too hot: 121 °C']);
  expect(await readAlertEvents(app)).toEqual([{ channel: 'oilTemp', value: 121, threshold: 120 }]);
  expect(screen.getByRole('button', { name: 'Oil temp, 121 °C, alert, max 121' })).toBeOnTheScreen();
});

it('acceptance check 5: re-arm below hysteresis', async () => {
  const app = await renderAfterOilSequence([121, 118, 121, 116]);

  // The simulator takes up to 110 ms to deliver a changed value.
  await app.sendValues({ oilTemp: 121 }, 2_200);

  expect(getNotificationTitles(app)).toEqual(['Oil too hot: 121 °C', 'Oil too hot: 121 °C']);
  expect(await readAlertEvents(app)).toHaveLength(2);
});
