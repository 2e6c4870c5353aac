export interface AlarmPlayer {
  /** Repeats the alarm tone on the current audio route until `stopAlarm`. */
  startAlarm: () => Promise<void>;
  stopAlarm: () => Promise<void>;
}
