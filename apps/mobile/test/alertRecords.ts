export function getNotificationTitles({ services }) {
  return services.notifier.store.getState().notifications.map(({ title }) => title);
}

export function readAlertEvents({ runtime }) {
  return runtime.database.selectRows('SELECT channel, value, threshold FROM alert_events ORDER BY at');
}

export function isAlarmPlaying({ services }) {
  return services.alarmPlayer.store.getState().isPlaying;
}
