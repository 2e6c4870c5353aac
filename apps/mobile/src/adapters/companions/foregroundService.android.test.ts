import notifyKit, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
} from 'react-native-notify-kit';

import { CAPTURED_AT, createSnapshot, OIL_ALERT } from '../../../test/companions/createSnapshot';
import { createForegroundService } from './foregroundService';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

function getLastNotification() {
  return notifyKit.displayNotification.mock.lastCall[0];
}

async function startForegroundService() {
  const foregroundService = createForegroundService();
  await foregroundService.backgroundService.startService();
  return foregroundService;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifyKit.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
});

describe('service', () => {
  it('starts as a connected-device service on a silent channel', async () => {
    await startForegroundService();

    expect(notifyKit.createChannel.mock.lastCall).toMatchObject([
      { id: 'live-values', importance: AndroidImportance.LOW },
    ]);
    expect(getLastNotification().android).toMatchObject({
      channelId: 'live-values',
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE],
    });
  });

  it('keeps its headless task pending until it stops', async () => {
    const { backgroundService, display } = await startForegroundService();
    const [runTask] = notifyKit.registerForegroundService.mock.lastCall;
    const onTaskFinished = jest.fn();
    runTask().then(onTaskFinished);

    await display.showSnapshot(createSnapshot({ isLive: false }));
    expect(onTaskFinished).not.toHaveBeenCalled();

    await backgroundService.stopService();
    expect(onTaskFinished).toHaveBeenCalledTimes(1);
    expect(notifyKit.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('starts with the snapshot that arrived before it', async () => {
    const { backgroundService, display } = createForegroundService();
    await display.showSnapshot(createSnapshot());

    await backgroundService.startService();

    expect(notifyKit.displayNotification.mock.calls).toMatchObject([
      [{ title: 'Oil temp 104 °C · Coolant 94 °C' }],
    ]);
  });
});

describe('ongoing notification', () => {
  it.each([
    [
      'the four values',
      {},
      { title: 'Oil temp 104 °C · Coolant 94 °C', body: 'Boost 1.24 bar · RPM 5840', subtitle: 'Silvia S15' },
    ],
    ['an alert', OIL_ALERT, { subtitle: 'Oil too hot', android: { color: '#C4170C' } }],
    [
      'no value while Lost',
      { isLive: false },
      { title: 'Waiting for your car', body: 'Alerts start as soon as it connects.' },
    ],
    [
      'the recording time',
      { recordingStartedAt: CAPTURED_AT },
      { android: { timestamp: CAPTURED_AT, showChronometer: true } },
    ],
    ["a vehicle's name as text", { vehicleName: '<b>R&D</b>' }, { subtitle: '&lt;b&gt;R&amp;D&lt;/b&gt;' }],
  ])('shows %s', async (_content, snapshotInput, expectedNotification) => {
    const { display } = await startForegroundService();

    await display.showSnapshot(createSnapshot(snapshotInput));

    expect(getLastNotification()).toMatchObject(expectedNotification);
  });

  it("replaces the service's notification without starting the service again", async () => {
    const { display } = await startForegroundService();
    const serviceNotification = getLastNotification();

    await display.showSnapshot(createSnapshot());

    expect(getLastNotification().id).toBe(serviceNotification.id);
    expect(getLastNotification().android).not.toHaveProperty('asForegroundService');
  });

  it('is not posted again by a snapshot that arrives while the service stops', async () => {
    const { backgroundService, display } = await startForegroundService();

    await Promise.all([backgroundService.stopService(), display.showSnapshot(createSnapshot())]);

    expect(notifyKit.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('is not updated while notifications are denied', async () => {
    const { display } = await startForegroundService();
    notifyKit.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

    await display.showSnapshot(createSnapshot());

    expect(notifyKit.displayNotification).toHaveBeenCalledTimes(1);
  });
});
