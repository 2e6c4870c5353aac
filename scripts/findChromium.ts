import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns the path of Chromium from `CHROMIUM_PATH` or `PATH`, and throws when there is none. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((candidate) => which.sync(candidate, { nothrow: true }))
    .find((path) => path !== null);
  if (executablePath === undefined) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). Put it on PATH or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
