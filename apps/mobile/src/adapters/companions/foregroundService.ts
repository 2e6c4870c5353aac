import { Mutex } from 'async-mutex';
import escapeHtml from 'escape-html';
import notifyKit, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import {
  buildNotificationContent,
  WAITING_CONTENT,
  type NotificationContent,
} from '../../features/companions/content/notificationContent';
import type { BackgroundService } from '../../services/backgroundService';
import type { CompanionDisplay } from '../../services/companionDisplay';

const NOTIFICATION_ID = 'live-values';

const CHANNEL = {
  id: 'live-values',
  name: 'Live values',
  description: 'Shown while the app watches your engine in the background.',
  importance: AndroidImportance.LOW,
  visibility: AndroidVisibility.PUBLIC,
  vibration: false,
  badge: false,
};

const SERVICE_OPTIONS: NotificationAndroid = {
  asForegroundService: true,
  foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE],
};

function createNotification(content: NotificationContent, options: NotificationAndroid = {}): Notification {
  const { title, body, subtitle, color, recordingStartedAt } = content;
  return {
    id: NOTIFICATION_ID,
    title,
    body,
    // The library parses text as HTML, and `subtitle` can be a vehicle's name.
    ...(subtitle !== undefined && { subtitle: escapeHtml(subtitle) }),
    android: {
      channelId: CHANNEL.id,
      category: AndroidCategory.SERVICE,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'notification_icon',
      color,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      ...(recordingStartedAt !== null && { timestamp: recordingStartedAt, showChronometer: true }),
      ...options,
    },
  };
}

/** The Android foreground service, and the display that writes live values into its notification. */
export function createForegroundService(): {
  backgroundService: BackgroundService;
  display: CompanionDisplay;
} {
  // An update that overtook a stop would leave a notification that no service owns.
  const mutex = new Mutex();
  let content = WAITING_CONTENT;
  let finishTask: (() => void) | null = null;

  async function startService(): Promise<void> {
    await notifyKit.createChannel(CHANNEL);
    // JavaScript timers run in the background for as long as this headless task is pending.
    const task = new Promise<void>((resolve) => {
      finishTask = resolve;
    });
    notifyKit.registerForegroundService(() => task);
    try {
      await notifyKit.displayNotification(createNotification(content, SERVICE_OPTIONS));
    } catch (error) {
      finishTask = null;
      throw error;
    }
  }

  async function stopService(): Promise<void> {
    await notifyKit.stopForegroundService();
    finishTask?.();
    finishTask = null;
  }

  async function updateNotification(): Promise<void> {
    if (finishTask === null) return;
    const { authorizationStatus } = await notifyKit.getNotificationSettings();
    if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return;
    // Without SERVICE_OPTIONS this replaces the notification by id and is no service start, which Android could refuse.
    await notifyKit.displayNotification(createNotification(content));
  }

  return {
    backgroundService: {
      startService: () => mutex.runExclusive(startService),
      stopService: () => mutex.runExclusive(stopService),
    },
    display: {
      kind: 'ongoingNotification',
      showSnapshot(snapshot) {
        content = buildNotificationContent(snapshot);
        return mutex.runExclusive(updateNotification);
      },
    },
  };
}
