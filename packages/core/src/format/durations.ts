function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `durationMs` as "6:15", or as "1:12:30" from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${secondsText}` : `${minutes}:${secondsText}`;
}

/** Formats `elapsedMs` at the resolution of one sample: "13:14.2". */
export function formatElapsedTenths(elapsedMs: number): string {
  return `${formatDuration(elapsedMs)}.${Math.floor(elapsedMs / 100) % 10}`;
}
