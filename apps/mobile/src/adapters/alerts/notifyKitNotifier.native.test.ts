import notifyKit, { AndroidImportance, AuthorizationStatus } from 'react-native-notify-kit';

import { createNotifyKitNotifier } from './notifyKitNotifier';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

it.each([
  ['NOT_DETERMINED', false, 'undetermined'],
  ['DENIED', false, 'denied'],
  ['AUTHORIZED', false, 'granted'],
  ['AUTHORIZED', true, 'denied'],
])('maps %s with isChannelBlocked %s to %s', async (statusName, isChannelBlocked, expected) => {
  notifyKit.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });
  notifyKit.isChannelBlocked.mockResolvedValue(isChannelBlocked);

  expect(await createNotifyKitNotifier().getPermissionStatus()).toBe(expected);
});

it('shows a time-sensitive notification on a high-importance channel', async () => {
  await createNotifyKitNotifier().showNotification({ title: 'Oil too hot: 122 °C', body: 'Ease off.' });

  expect(notifyKit.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'alerts',
    importance: AndroidImportance.HIGH,
  });
  expect(notifyKit.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Oil too hot: 122 °C',
    android: { channelId: 'alerts' },
    ios: { interruptionLevel: 'timeSensitive' },
  });
});
