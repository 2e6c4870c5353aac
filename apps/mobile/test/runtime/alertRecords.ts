import type { TestApp } from './startTestRuntime';

export function getNotificationTitles({ services }: TestApp) {
  return services.notifier.store.getState().notifications.map(({ title }) => title);
}

export function readAlertEvents({ runtime }: TestApp) {
  return runtime.database.selectRows('SELECT channel, value, threshold FROM alert_events ORDER BY at');
}

export function isAlarmPlaying({ services }: TestApp) {
  return services.alarmPlayer.store.getState().isPlaying;
}
