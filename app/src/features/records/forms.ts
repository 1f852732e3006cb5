import { noteSchema } from '@reading-habit/core/log/rows';
import * as v from 'valibot';
import { createNumberFieldSchema } from '../log/forms';
import { durationTextSchema } from './durationText';
import { messages } from './messages';

export const audioLengthFormSchema = v.object({
  length: v.pipe(
    durationTextSchema,
    v.transform((minutes) => minutes || null),
  ),
});

export const noteFormSchema = v.object({
  type: noteSchema.entries.type,
  text: v.pipe(noteSchema.entries.text, v.nonEmpty(messages.emptyNote)),
  page: createNumberFieldSchema<number | null>(noteSchema.entries.page, null),
});
