/** A page cursor is the sort key of the previous page's last drive, so an upload between pages repeats no row. */
import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import { epochMsSchema, idSchema } from '@engine-telemetry/core/api/fields';
import * as v from 'valibot';

const sortKeySchema = v.object({ startedAt: epochMsSchema, id: idSchema });

type SortKey = v.InferOutput<typeof sortKeySchema>;

export function formatCursor({ startedAt, id }: SortKey): string {
  return `${startedAt}_${id}`;
}

export function parseCursor(cursor: string): SortKey {
  const [startedAt, id] = cursor.split('_');
  const result = v.safeParse(sortKeySchema, { startedAt: Number(startedAt), id });
  if (result.success) return result.output;
  throw new ApiError({ status: 400, message: 'This page does not exist. Reload the list.', field: 'cursor' });
}
