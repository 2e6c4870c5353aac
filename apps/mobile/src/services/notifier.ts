import type { PermissionStatus } from './permissionStatus';

export interface AlertNotification {
  title: string;
  body: string;
}

export interface Notifier {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Shows a local, time-sensitive notification. */
  showNotification: (notification: AlertNotification) => Promise<void>;
}
