export interface AlarmPlayer {
  /** Repeats the alarm tone on the current audio route until `stopAlarm`. Another call resumes an interrupted tone. */
  startAlarm: () => Promise<void>;
  stopAlarm: () => Promise<void>;
}
