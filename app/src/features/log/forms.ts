import { isLocalDate, type LocalDate } from '@reading-habit/core/dates';
import { entrySchema, sessionSchema } from '@reading-habit/core/log/rows';
import { createIntegerSchema } from '@reading-habit/core/schemas';
import * as v from 'valibot';
import type { SessionFields } from './LogStore';
import { messages } from './messages';

/** Parses a text field as a number. An empty field becomes `emptyValue`, invalid by default. */
function createNumberFieldSchema<Value extends number | null>(
  schema: v.GenericSchema<Value>,
  emptyValue = NaN as Value,
): v.GenericSchema<string, Value> {
  const parseNumber = (text: string): Value => (text === '' ? emptyValue : (Number(text) as Value));
  return v.pipe(v.string(), v.trim(), v.transform(parseNumber), schema);
}

export const PROGRESS_FORM_SCHEMAS = {
  page: v.object({ value: createNumberFieldSchema(entrySchema.entries.currentPage) }),
  percent: v.object({ value: createNumberFieldSchema(createIntegerSchema(0, 100)) }),
};

export type ProgressUnit = keyof typeof PROGRESS_FORM_SCHEMAS;

export const pageCountFormSchema = v.object({
  pageCount: createNumberFieldSchema<number | null>(entrySchema.entries.pageCount, null),
});

export type SessionFormValues = Record<keyof SessionFields, string>;

export function createSessionFormSchema(
  maxDate: LocalDate,
): v.GenericSchema<SessionFormValues, SessionFields> {
  return v.object({
    date: v.pipe(
      v.string(),
      v.check(isLocalDate, messages.invalidDate),
      v.maxValue(maxDate, messages.futureDate),
    ),
    minutes: createNumberFieldSchema(sessionSchema.entries.minutes),
    pagesRead: createNumberFieldSchema<number>(sessionSchema.entries.pagesRead, 0),
    note: v.unwrap(sessionSchema.entries.note),
  });
}
