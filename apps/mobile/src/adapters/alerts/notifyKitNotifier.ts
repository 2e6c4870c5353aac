import { THEMES } from '@engine-telemetry/core/theme/tokens';
import notifyKit, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
} from 'react-native-notify-kit';

import type { Notifier } from '../../services/notifier';
import type { PermissionStatus } from '../../services/permissionStatus';

const ALERT_CHANNEL_ID = 'alerts';

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifyKit.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  // Android users can block one channel and leave the app's permission on. On iOS this resolves with false.
  return (await notifyKit.isChannelBlocked(ALERT_CHANNEL_ID)) ? 'denied' : 'granted';
}

export function createNotifyKitNotifier(): Notifier {
  // The library warns about each background event without a handler. A tap opens the app and needs none.
  notifyKit.onBackgroundEvent(() => Promise.resolve());

  return {
    getPermissionStatus,
    async requestPermission() {
      await notifyKit.requestPermission({ badge: false });
      return getPermissionStatus();
    },
    async showNotification({ title, body }) {
      // createChannel is idempotent, and does nothing on iOS.
      await notifyKit.createChannel({
        id: ALERT_CHANNEL_ID,
        name: 'Engine alerts',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifyKit.displayNotification({
        title,
        body,
        android: {
          channelId: ALERT_CHANNEL_ID,
          category: AndroidCategory.ALARM,
          color: THEMES.dark.colors.dangerFill,
          importance: AndroidImportance.HIGH,
          visibility: AndroidVisibility.PUBLIC,
          smallIcon: 'notification_icon',
          pressAction: { id: 'default' },
        },
        ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
      });
    },
  };
}
