import { useMutation, useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { Notice } from '../../../ui/Notice';

export function NotificationPermissionNotice(): ReactNode {
  const { appLifecycle, notifier, systemUi } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermissionStatus(),
  });
  const { mutate: enableNotifications } = useMutation({
    mutationFn: async () =>
      status === 'undetermined' ? notifier.requestPermission() : systemUi.openAppSettings(),
    onSettled: () => refetch(),
  });

  // The user changes a denied permission in the system settings, outside the app.
  useEffect(() => appLifecycle.subscribeToForeground(() => void refetch()), [appLifecycle, refetch]);

  if (status === 'undetermined') {
    return (
      <Notice
        icon={Bell}
        title="Allow notifications"
        message="So alerts reach you while the phone is locked."
        action={{ label: 'Allow', onPress: enableNotifications }}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Notice
        icon={BellOff}
        tone="warning"
        title="Notifications are off"
        message="Alerts show only while the app is open."
        action={{ label: 'Turn on', onPress: enableNotifications }}
      />
    );
  }
  return null;
}
