import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createSnapshot, LAST_CONNECTION, OIL_ALERT } from '../../../test/companions/createSnapshot';
import { createDisplayPublisher } from './displayPublisher';

const LIVE = createSnapshot({ lastConnection: { ...LAST_CONNECTION, isOngoing: true } });
const LOST = createSnapshot({ isLive: false });

function createFixture(kind) {
  const services = {
    appLifecycle: createFakeAppLifecycle(),
    clock: createFakeClock(),
    reportError: jest.fn(),
  };
  const showSnapshot = jest.fn(() => Promise.resolve());
  const publisher = createDisplayPublisher({ kind, showSnapshot }, services);

  /** Publishes `snapshot` every `stepMs` for `durationMs`. */
  async function publishRepeatedly(snapshot, durationMs = 100, stepMs = 100) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
      publisher.publishSnapshot(snapshot);
      await services.clock.advanceTime(stepMs);
    }
  }

  return { ...services, publisher, publishRepeatedly, showSnapshot };
}

describe('rate', () => {
  it.each([
    ['watch', 120],
    ['ongoingNotification', 30],
    ['liveActivity', 12],
    ['widget', 1],
  ])('sends the %s %i snapshots in a live minute', async (kind, expectedCount) => {
    const { publishRepeatedly, showSnapshot } = createFixture(kind);

    await publishRepeatedly(LIVE, 60_000);

    expect(showSnapshot).toHaveBeenCalledTimes(expectedCount);
  });

  it('sends the widget 4 snapshots in a live hour', async () => {
    const { publishRepeatedly, showSnapshot } = createFixture('widget');

    await publishRepeatedly(LIVE, 3_600_000, 10_000);

    expect(showSnapshot).toHaveBeenCalledTimes(4);
  });

  it.each([
    ['watch', 1_200],
    ['ongoingNotification', 1],
    ['liveActivity', 1],
    ['widget', 1],
  ])('sends the %s %i snapshots in 20 minutes without data', async (kind, expectedCount) => {
    const { publishRepeatedly, showSnapshot } = createFixture(kind);

    await publishRepeatedly(LOST, 1_200_000, 1_000);

    expect(showSnapshot).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    ['liveActivity', 'an alert', createSnapshot(OIL_ALERT)],
    ['liveActivity', 'a disconnect', LOST],
    ['ongoingNotification', 'the start of a recording', { ...LIVE, recordingStartedAt: 1 }],
    ['watch', 'a signal', { ...LIVE, recentSignalIds: ['signal-1'] }],
    ['widget', 'a disconnect', LOST],
  ])('tells the %s of %s without waiting for its interval', async (kind, _change, changedSnapshot) => {
    const { publishRepeatedly, showSnapshot } = createFixture(kind);
    await publishRepeatedly(LIVE);

    await publishRepeatedly(changedSnapshot);

    expect(showSnapshot).toHaveBeenNthCalledWith(2, changedSnapshot);
  });

  it('waits for the interval when a value only enters its warning range', async () => {
    const { publishRepeatedly, showSnapshot } = createFixture('liveActivity');
    await publishRepeatedly(LIVE);

    await publishRepeatedly(createSnapshot({ gauges: { oilTemp: { value: 115, state: 'warning' } } }));

    expect(showSnapshot).toHaveBeenCalledTimes(1);
  });

  it('reloads the widget at most once a minute in the background', async () => {
    const { appLifecycle, publishRepeatedly, showSnapshot } = createFixture('widget');
    appLifecycle.setInForeground(false);

    await publishRepeatedly(LIVE, 20_000);
    await publishRepeatedly(LOST, 20_000);
    await publishRepeatedly(LIVE, 10_000);
    await publishRepeatedly(LOST, 20_000);

    expect(showSnapshot.mock.calls).toEqual([[LIVE], [LOST]]);
  });

  it('responds to a request with one extra snapshot', async () => {
    const { publisher, publishRepeatedly, showSnapshot } = createFixture('liveActivity');
    await publishRepeatedly(LIVE);

    publisher.requestUpdate();
    await publishRepeatedly(LIVE, 1_000);

    expect(showSnapshot).toHaveBeenCalledTimes(2);
  });
});

describe('a slow display', () => {
  it('has one snapshot in flight until the 10 s timeout', async () => {
    const { publishRepeatedly, showSnapshot } = createFixture('watch');
    showSnapshot.mockReturnValue(new Promise(() => undefined));

    await publishRepeatedly(LIVE, 15_000);

    expect(showSnapshot).toHaveBeenCalledTimes(2);
  });

  it('receives a change that happened during a send, without a further event', async () => {
    const { clock, publisher, showSnapshot } = createFixture('liveActivity');

    publisher.publishSnapshot(LIVE);
    publisher.publishSnapshot(LOST);
    await clock.advanceTime(0);

    expect(showSnapshot).toHaveBeenLastCalledWith(LOST);
  });
});

describe('a failing display', () => {
  const error = new Error('display is unavailable');

  it('is retried every 2 s until it succeeds', async () => {
    const { publishRepeatedly, showSnapshot } = createFixture('widget');
    showSnapshot.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

    await publishRepeatedly(LOST, 10_000);

    expect(showSnapshot).toHaveBeenCalledTimes(3);
  });

  it('is reported once for consecutive failures', async () => {
    const { publishRepeatedly, reportError, showSnapshot } = createFixture('watch');
    showSnapshot.mockRejectedValue(error);

    await publishRepeatedly(LIVE, 10_000);

    expect(reportError.mock.calls).toEqual([['showSnapshot.watch', error]]);
  });
});
