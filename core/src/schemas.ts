import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';
import { isLocalDate, isTimeZone } from './dates';
import { MAX_ID_LENGTH } from './limits';

// The longest standard emoji sequence takes 35 bytes of UTF-8.
const MAX_BYTES_PER_CHARACTER = 36;

// PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_PATTERN = /[\0\p{Surrogate}]/u;

/** Counts user-perceived characters: an emoji sequence is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** A string that both databases store unchanged. Every free-form input builds on it. */
export const storableStringSchema = v.pipe(
  v.string(),
  v.check((text) => !UNSTORABLE_PATTERN.test(text), "Remove the characters that can't be saved"),
);

/** Trimmed text of `minLength` to `maxLength` user-perceived characters. Forms show its messages. */
export function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  const tooShortMessage =
    minLength === 1 ? "This can't be empty" : `Use at least ${minLength} characters`;
  const tooLongMessage = `Use at most ${maxLength} characters`;
  const schema = v.pipe(
    storableStringSchema,
    v.trim(),
    v.maxBytes(maxLength * MAX_BYTES_PER_CHARACTER, tooLongMessage),
    v.check((text) => countCharacters(text) >= minLength, tooShortMessage),
    v.check((text) => countCharacters(text) <= maxLength, tooLongMessage),
    v.description(`${minLength} to ${maxLength} user-perceived characters`),
  );
  return v.config(schema, { abortPipeEarly: true });
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  const message = `Enter a whole number from ${min} to ${max}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

/** An integer that also accepts its decimal string, the form it has in a path or query string. */
export function createQueryIntegerSchema(
  min: number,
  max: number,
): v.GenericSchema<number | string, number> {
  return v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.decimal())]),
    v.transform(Number),
    createIntegerSchema(min, max),
  );
}

export const emptyInputSchema = v.object({});

export const idSchema = v.pipe(storableStringSchema, v.minLength(1), v.maxLength(MAX_ID_LENGTH));

/** Epoch milliseconds. */
export const timestampSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const localDateSchema = v.pipe(
  v.string(),
  v.check(isLocalDate, 'Expected a calendar date as YYYY-MM-DD'),
  v.description('A local date, YYYY-MM-DD'),
);

export const timeZoneSchema = v.pipe(
  v.string(),
  v.maxLength(64),
  v.check(isTimeZone, 'Expected an IANA time zone such as Europe/Oslo'),
);
