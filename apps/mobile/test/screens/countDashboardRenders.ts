import { act, screen } from '@testing-library/react-native';

import { SERIAL_LOGGER } from '../../dev/fakes/fakePeripherals';
import { GaugeTile } from '../../src/features/dashboard/gauges/GaugeTile';
import { generateSerialStream, getNotifications } from '../data/serialStream';
import { rememberInterface } from '../runtime/rememberInterface';
import { renderApp } from './renderApp';

/** In these seconds, which are not counted, the connection turns Live, the car moves off and an alert fires. */
const WARM_UP_SECOND_COUNT = 4;
const ALERT_OIL_TEMP = 130;

type ReactTestInstance = typeof screen.root;

interface CountOptions {
  seed: number;
  secondCount: number;
  hasAlertAndRecording: boolean;
}

/** Each render of a tile gives its child a new props object, whose label holds everything that the tile shows. */
function getChildProps(tile: ReactTestInstance) {
  return (tile.children[0] as ReactTestInstance).props;
}

/** Plays a lap at 384 frames/s to the real dashboard, each notification in its own `act`, so that none is batched. */
export async function countDashboardRenders({ seed, secondCount, hasAlertAndRecording }: CountOptions) {
  const stream = generateSerialStream({
    seed,
    durationMs: (WARM_UP_SECOND_COUNT + secondCount) * 1_000,
    fixedValues: hasAlertAndRecording ? { oilTemp: ALERT_OIL_TEMP } : {},
  });
  let counts = { commitCount: 0, tileRenderCount: 0, tileChangeCount: 0 };
  const { services, runtime, advanceTime } = await renderApp({
    preferences: { gpsEnabled: true },
    prepare: rememberInterface,
    onCommit: () => (counts.commitCount += 1),
  });
  if (hasAlertAndRecording) await act(async () => runtime.recorder.startRecording());
  const tiles = screen.UNSAFE_getAllByType(GaugeTile);

  async function countTileRenders(action: () => Promise<void>) {
    const previousProps = tiles.map(getChildProps);
    await action();
    for (const [index, props] of tiles.map(getChildProps).entries()) {
      if (props !== previousProps[index]) counts.tileRenderCount += 1;
      if (props['aria-label'] !== previousProps[index]?.['aria-label']) counts.tileChangeCount += 1;
    }
  }

  const countsBySecond = [];
  for (const [secondIndex, gpsReading] of stream.gpsReadings.entries()) {
    counts = { commitCount: 0, tileRenderCount: 0, tileChangeCount: 0 };
    const { bluetoothAdapter, clock, locationProvider } = services;
    await act(async () => locationProvider.emitFix({ ...gpsReading, measuredAt: clock.getEpochMs() }));
    for (const { bytes, offsetMs } of getNotifications(stream, secondIndex)) {
      await countTileRenders(() => advanceTime(secondIndex * 1_000 + offsetMs - clock.getMonotonicMs()));
      await countTileRenders(() =>
        act(async () => bluetoothAdapter.emitNotification(SERIAL_LOGGER.id, bytes)),
      );
    }
    countsBySecond.push(counts);
  }

  const countedSeconds = countsBySecond.slice(WARM_UP_SECOND_COUNT);
  return {
    maxCommitsPerSecond: Math.max(...countedSeconds.map(({ commitCount }) => commitCount)),
    tileRenderCount: countedSeconds.reduce((total, second) => total + second.tileRenderCount, 0),
    tileChangeCount: countedSeconds.reduce((total, second) => total + second.tileChangeCount, 0),
  };
}
