import type { Subscribe } from './eventChannel';

export interface AppLifecycle {
  isInForeground: () => boolean;
  /** Emits true when the app enters the foreground and false when it leaves. */
  subscribeToForeground: Subscribe<boolean>;
}
