/** valibot's issues and default messages quote the input, which can be a password. Neither leaves this module. */
import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import type { RequestPart } from '@engine-telemetry/core/api/endpoint';
import * as v from 'valibot';

import { createNotFoundError, formatRefusal } from './httpErrors';

type Issue = v.BaseIssue<unknown>;

/** The message of every rule that declares none. */
function describeRequirement({ input, expected, type }: Issue): string {
  if (input === undefined) return 'a value is required';
  return `expected ${expected ?? type}`;
}

function getFieldPath({ path, input }: Issue): string | null {
  // An invalid record key is both the input and the last path item.
  const keys = (path ?? [])
    .filter(({ origin, key }) => origin === 'value' || key !== input)
    .map(({ key }) => key);
  return keys.length === 0 ? null : keys.join('.');
}

export function parseInput(schema: v.GenericSchema, input: unknown, part: RequestPart): unknown {
  const result = v.safeParse(schema, input, { abortEarly: true, message: describeRequirement });
  if (result.success) return result.output;

  const [issue] = result.issues;
  if (part === 'params' && issue.type === 'uuid') throw createNotFoundError();
  const field = getFieldPath(issue) ?? part;
  // The rules of form fields declare a whole sentence, which clients show beside the field.
  const isSentence = issue.message.endsWith('.');
  const message = isSentence ? issue.message : formatRefusal(field, issue.message);
  throw new ApiError({ status: 400, message, field });
}
