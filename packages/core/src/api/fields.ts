/** Field rules that the phone's forms, the web dashboard's forms and the server share. Messages are user-facing. */
import * as v from 'valibot';

/** 9999-12-31, the last day that ISO 8601 writes with four digits. */
const MAX_EPOCH_MS = 253_402_214_400_000;

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

/** A Unix timestamp in milliseconds. Every field whose name ends in `At` has this type. */
export const epochMsSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_EPOCH_MS));

export const finiteNumberSchema = v.pipe(v.number(), v.finite());

/** Returns a schema for trimmed text that PostgreSQL can store: no NUL and no unpaired surrogate. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
    v.regex(/^[^\0\ud800-\udfff]*$/u, 'Remove the characters that cannot be saved.'),
  );
}
