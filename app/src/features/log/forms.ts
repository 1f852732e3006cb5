import { isLocalDate, type LocalDate } from '@reading-habit/core/dates';
import { entrySchema, sessionSchema } from '@reading-habit/core/log/rows';
import type { Position } from '@reading-habit/core/records/audio';
import { createIntegerSchema } from '@reading-habit/core/schemas';
import * as v from 'valibot';
import { durationTextSchema } from '../records/durationText';
import type { SessionFields } from './edits/SessionEdits';
import { messages } from './messages';

/** Parses a text field as a number. An empty field becomes `emptyValue`, invalid by default. */
export function createNumberFieldSchema<Value extends number | null>(
  schema: v.GenericSchema<Value>,
  emptyValue = NaN as Value,
): v.GenericSchema<string, Value> {
  const parseNumber = (text: string): Value => (text === '' ? emptyValue : (Number(text) as Value));
  return v.pipe(v.string(), v.trim(), v.transform(parseNumber), schema);
}

const pageSchema = entrySchema.entries.currentPage;
const percentSchema = createIntegerSchema(0, 100);

export type ProgressUnit = 'page' | 'percent' | 'audioMinutes';

export const PROGRESS_FORM_SCHEMAS: Record<
  ProgressUnit,
  v.GenericSchema<{ value: string }, { value: number }>
> = {
  page: v.object({ value: createNumberFieldSchema(pageSchema) }),
  percent: v.object({ value: createNumberFieldSchema(percentSchema) }),
  audioMinutes: v.object({
    value: v.pipe(durationTextSchema, v.number(messages.emptyAudioPosition)),
  }),
};

export function toProgress(unit: ProgressUnit, value: number): Position {
  if (unit === 'audioMinutes') return { audioMinutes: value };
  return unit === 'page' ? { page: value } : { percent: value };
}

export interface QuickLog {
  minutes: number | null;
  /** In the entry's `ProgressUnit`. */
  position: number | null;
}

function createQuickLogFormSchema(
  positionSchema: v.GenericSchema<string, number | null>,
): v.GenericSchema<Record<keyof QuickLog, string>, QuickLog> {
  return v.pipe(
    v.object({
      minutes: createNumberFieldSchema<number | null>(
        v.nullable(sessionSchema.entries.minutes),
        null,
      ),
      position: positionSchema,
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
  page: createQuickLogFormSchema(
    createNumberFieldSchema<number | null>(v.nullable(pageSchema), null),
  ),
  percent: createQuickLogFormSchema(
    createNumberFieldSchema<number | null>(v.nullable(percentSchema), null),
  ),
  audioMinutes: createQuickLogFormSchema(durationTextSchema),
};

export const pageCountFieldSchema = createNumberFieldSchema<number | null>(
  entrySchema.entries.pageCount,
  null,
);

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
