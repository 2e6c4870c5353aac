import type { Subscribe } from './eventChannel';

export interface AppLifecycle {
  isInForeground: () => boolean;
  /** Also true while iOS shows the inactive app behind a system prompt, Siri or Control Centre. */
  isVisible: () => boolean;
  /** Emits the result of `isInForeground` when that result or the one of `isVisible` changes. */
  subscribeToForeground: Subscribe<boolean>;
}
