import { isLocalDate, type LocalDate } from '@reading-habit/core/dates';
import { entrySchema, sessionSchema } from '@reading-habit/core/log/rows';
import type { Progress } from '@reading-habit/core/log/transitions';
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

const pageSchema = entrySchema.entries.currentPage;
const percentSchema = createIntegerSchema(0, 100);

export const PROGRESS_FORM_SCHEMAS = {
  page: v.object({ value: createNumberFieldSchema(pageSchema) }),
  percent: v.object({ value: createNumberFieldSchema(percentSchema) }),
};

export type ProgressUnit = keyof typeof PROGRESS_FORM_SCHEMAS;

export function toProgress(unit: ProgressUnit, value: number): Progress {
  return unit === 'page' ? { page: value } : { percent: value };
}

export interface QuickLog {
  minutes: number | null;
  /** A page or a percent. */
  position: number | null;
}

function createQuickLogFormSchema(
  positionSchema: v.GenericSchema<number>,
): v.GenericSchema<Record<keyof QuickLog, string>, QuickLog> {
  return v.pipe(
    v.object({
      minutes: createNumberFieldSchema<number | null>(
        v.nullable(sessionSchema.entries.minutes),
        null,
      ),
      position: createNumberFieldSchema<number | null>(v.nullable(positionSchema), null),
    }),
    v.forward(
      v.check(
        ({ minutes, position }) => minutes !== null || position !== null,
        messages.emptyQuickLog,
      ),
      ['minutes'],
    ),
  );
}

export const QUICK_LOG_FORM_SCHEMAS = {
  page: createQuickLogFormSchema(pageSchema),
  percent: createQuickLogFormSchema(percentSchema),
};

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
