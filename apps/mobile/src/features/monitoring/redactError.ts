const ERROR_CODE_PATTERN = /^[A-Z][A-Z_]{2,60}$/;
const STACK_FRAME_PATTERN = /^\s+at /;

function getErrorType(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const code = 'code' in error ? String(error.code) : '';
  return ERROR_CODE_PATTERN.test(code) ? `${error.name} ${code}` : error.name;
}

function getStackFrames(error: unknown): string[] {
  if (!(error instanceof Error) || error.stack === undefined) return [];
  // The stack starts with the message, whose own lines could look like frames.
  const lines = error.stack.replace(error.message, '').split('\n');
  return lines.filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns an error that holds only `operation` and the type, constant code and stack frames of `error`.
 * The message is dropped whole, because no pattern recognizes a name that SQLite, Bluetooth or the server put in it.
 */
export function redactError(operation: string, error: unknown): Error {
  const redactedError = new Error(`${operation} failed with ${getErrorType(error)}`);
  redactedError.stack = [`Error: ${redactedError.message}`, ...getStackFrames(error)].join('\n');
  return redactedError;
}
