import { parseDecimal } from '@engine-telemetry/core/format/numbers';

import { TIME_COLUMN } from './csvTable';
import { InputError, quoteCell } from './inputError';

/** The columns whose values reach 1,000, so that "5,102" can be either a decimal or a grouped integer. */
const LARGE_VALUE_COLUMNS = [TIME_COLUMN, 'rpm', 'egt', 'faultFlags'];

/** Accepts a decimal point or comma, and an exponent. Returns undefined for an empty cell. */
export function parseNumberCell(columnName: string, text: string): number | undefined {
  if (text === '') return undefined;
  if (LARGE_VALUE_COLUMNS.includes(columnName) && /^[1-9][.,]\d{3}$/.test(text)) {
    throw new InputError(
      `${columnName} ${quoteCell(text)} is ambiguous; save the file without thousands separators`,
    );
  }
  const [exponentText = ''] = /e[+-]?\d+$/i.exec(text) ?? [];
  const significand = parseDecimal(text.slice(0, text.length - exponentText.length));
  const value = exponentText === '' ? significand : Number(`${significand}${exponentText}`);
  if (value === null || !Number.isFinite(value)) {
    throw new InputError(`${columnName} ${quoteCell(text)} is not a number`);
  }
  return value;
}

/** Accepts either letter case, `0x` prefixes, and spaces, colons or hyphens between the bytes. */
export function parseHexCell(text: string): Uint8Array {
  const digits = text.replace(/0x|[\s:-]/gi, '');
  if (digits.length % 2 !== 0 || /[^0-9a-f]/i.test(digits)) {
    throw new InputError(`hex ${quoteCell(text)} must be pairs of hexadecimal digits`);
  }
  return Uint8Array.from(digits.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}
