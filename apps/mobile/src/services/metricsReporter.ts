/** Crash and connection reports. Whatever is recorded while reporting is stopped is discarded. */
export interface MetricsReporter {
  /** False in a build without a monitoring token, where every function does nothing. */
  isConfigured: boolean;
  startReporting: () => void;
  stopReporting: () => void;
  /** `counts` holds only numbers, so an event cannot carry a name, an address or a token. */
  recordEvent: (eventName: string, counts: Record<string, number>) => void;
  /** Sends `operation` with the type and stack frames of `error`, and never its message. Never throws. */
  reportError: (operation: string, error: unknown) => void;
}
