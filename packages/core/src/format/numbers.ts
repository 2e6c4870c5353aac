const MINUS_SIGN = '−';

export function roundToDecimals(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  // Adding 0 turns -0 into 0.
  return Math.round(value * factor) / factor + 0;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Formats `value` with a decimal point, a typographic minus sign and no digit grouping. */
export function formatDecimal(value: number, decimals: number): string {
  return roundToDecimals(value, decimals).toFixed(decimals).replace('-', MINUS_SIGN);
}

/** Formats an integer with digit grouping: 7942 gives "7,942". */
export function formatInteger(value: number): string {
  return formatDecimal(value, 0).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `count` with a regular English noun: "1 drive", "2,000 drives". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Parses a typed number with a decimal point or comma. Returns null when `text` is not a number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.replace(/\s/g, '').replace(MINUS_SIGN, '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
