import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** The SQLSTATE classes for connection exceptions, insufficient resources and shutdown. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];

/** pg reports a closed socket and a pool timeout as plain errors without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

export function isForeignKeyViolation(error: Error): boolean {
  return error instanceof DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

export function isDatabaseUnavailable({ code = '', message }: Error & { code?: string }): boolean {
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}
