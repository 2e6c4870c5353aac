import { formatDecimal } from '@engine-telemetry/core/format/numbers';

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 999.95e6) return `${formatDecimal(byteCount / 1e9, 2)} GB`;
  if (byteCount >= 999.5e3) return `${formatDecimal(byteCount / 1e6, 1)} MB`;
  return `${formatDecimal(byteCount / 1e3, 0)} kB`;
}
