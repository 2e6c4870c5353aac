import { formatInteger } from '@engine-telemetry/core/format/numbers';

const BYTES_PER_MEGABYTE = 1_000_000;
/** About 9 h of every channel at 25 Hz. */
const MAX_INPUT_MEGABYTES = 64;
const MAX_QUOTED_LENGTH = 40;

/** A fault in the input or the arguments. Its message is one line that names the cause. */
export class InputError extends Error {
  override name = 'InputError';
}

export function quoteCell(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

export function checkInputSize(byteCount: number): void {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  if (megabytes > MAX_INPUT_MEGABYTES) {
    throw new InputError(
      `the file has ${formatInteger(megabytes)} MB; the limit is ${MAX_INPUT_MEGABYTES} MB`,
    );
  }
}
