/** Keeps the process, its timers and its Bluetooth connection running while the app is in the background. */
export interface BackgroundService {
  /** Call it only in the foreground and with Bluetooth permission: Android ends the process on a refused start. */
  startService: () => Promise<void>;
  stopService: () => Promise<void>;
}
