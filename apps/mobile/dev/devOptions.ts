interface DevOptions {
  /** Without an address, accounts and sync use the in-memory fakes. */
  serverUrl: string | undefined;
  hasControlsButton: boolean;
}

/** Browser flows set `globalThis.devOptions` before the bundle loads, so that one preview serves them all. */
export const DEV_OPTIONS: DevOptions = (globalThis as { devOptions?: DevOptions }).devOptions ?? {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || undefined,
  hasControlsButton: true,
};
