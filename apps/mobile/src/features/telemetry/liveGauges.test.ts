import { startLiveRuntime } from '../../../test/runtime/startLiveRuntime';

function getGauges({ runtime }) {
  return runtime.liveGauges.store.getState().gauges;
}

it.each([
  [114, 'normal'],
  [115, 'warning'],
  [120, 'alert'],
])('shows oil held at %d °C as %s', async (oilTemp, expectedState) => {
  const app = await startLiveRuntime();

  await app.sendValues({ oilTemp }, 3_000);

  expect(getGauges(app).oilTemp.state).toBe(expectedState);
});

it('keeps the alert state until the rule re-arms', async () => {
  const app = await startLiveRuntime();
  await app.sendValues({ oilTemp: 121 }, 3_000);

  await app.sendValues({ oilTemp: 117 }, 3_000);

  expect(getGauges(app).oilTemp.state).toBe('alert');
});

it('refreshes 9 times a second', async () => {
  const app = await startLiveRuntime();
  const listener = jest.fn();
  app.runtime.liveGauges.store.subscribe(listener);

  await app.sendValues({}, 10_000);

  expect(listener).toHaveBeenCalledTimes(90);
});

it('ignores cranking for the minimum voltage', async () => {
  const app = await startLiveRuntime({ channelOverrides: { rpm: 250, battery: 8 } });

  await app.sendValues({ rpm: 900, battery: 14 }, 5_000);

  expect(getGauges(app).battery.peak).toBe(14);
});

it.each([
  [5, 7_000],
  [31, 900],
])('after %d minutes without data has an RPM peak of %d', async (silenceMinutes, expectedPeak) => {
  const app = await startLiveRuntime({ channelOverrides: { rpm: 7_000 } });
  await app.sendValues({ rpm: 900 }, 1_000);

  await app.stopFrames(silenceMinutes * 60_000);
  await app.sendValues({ rpm: 900 }, 1_000);

  expect(getGauges(app).rpm.peak).toBe(expectedPeak);
});
