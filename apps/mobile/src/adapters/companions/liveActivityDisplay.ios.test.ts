import { createLiveActivity } from 'expo-widgets';

import { createSnapshot } from '../../../test/companions/createSnapshot';
import { createLiveActivityDisplay } from './liveActivityDisplay';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const LIVE = createSnapshot();
const LOST = createSnapshot({ isLive: false });
const AWAY = createSnapshot({ isLive: false, hasRememberedInterface: false });

function createFixture({ hasActivity = false, isInForeground = true } = {}) {
  const activity = { update: jest.fn(), end: jest.fn() };
  const factory = { start: jest.fn(), getInstances: () => (hasActivity ? [activity] : []) };
  createLiveActivity.mockReturnValue(factory);
  return { activity, factory, display: createLiveActivityDisplay({ isInForeground: () => isInForeground }) };
}

function matchStatus(statusText) {
  return expect.objectContaining({ current: expect.objectContaining({ statusText }) });
}

it('starts with the connection, linked to the dashboard and stale after 15 s', async () => {
  const { display, factory } = createFixture();

  await display.showSnapshot(LIVE);

  expect(factory.start).toHaveBeenCalledWith(
    matchStatus('Live'),
    'enginetelemetry:///',
    new Date('2027-01-08T14:45:15Z'),
  );
});

it.each([
  ['in the background', LIVE, false],
  ['without data', LOST, true],
])('does not start %s', async (_condition, snapshot, isInForeground) => {
  const { display, factory } = createFixture({ isInForeground });

  await display.showSnapshot(snapshot);

  expect(factory.start).not.toHaveBeenCalled();
});

it('reuses the activity of an earlier launch', async () => {
  const { activity, display, factory } = createFixture({ hasActivity: true });

  await display.showSnapshot(LIVE);

  expect(activity.update).toHaveBeenCalledWith(matchStatus('Live'), new Date('2027-01-08T14:45:15Z'));
  expect(factory.start).not.toHaveBeenCalled();
});

it('keeps the activity through Lost', async () => {
  const { activity, display } = createFixture({ hasActivity: true, isInForeground: false });

  await display.showSnapshot(LOST);

  expect(activity.update).toHaveBeenCalledWith(
    matchStatus('Lost · reconnecting'),
    new Date('2027-01-08T14:55:00Z'),
  );
  expect(activity.end).not.toHaveBeenCalled();
});

it('ends the activity once the car is away', async () => {
  const { activity, display } = createFixture({ hasActivity: true });

  await display.showSnapshot(AWAY);

  expect(activity.end).toHaveBeenCalledWith('immediate');
});

describe('a refused start', () => {
  function startWithErrorCode(code) {
    const { display, factory } = createFixture();
    factory.start.mockImplementation(() => {
      throw Object.assign(new Error('start failed'), { code });
    });
    return display.showSnapshot(LIVE);
  }

  it('is no error when the user has turned Live Activities off', async () => {
    await expect(startWithErrorCode('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED')).resolves.toBeUndefined();
  });

  it('rejects for any other reason', async () => {
    await expect(startWithErrorCode('ERR_START_LIVE_ACTIVITY')).rejects.toThrow('start failed');
  });
});
