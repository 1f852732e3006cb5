import { noteSchema } from '@reading-habit/core/log/rows';
import { tagsSchema } from '@reading-habit/core/records/fields';
import { addTags } from '@reading-habit/core/records/rules';
import * as v from 'valibot';
import { createNumberFieldSchema } from '../log/forms';
import { durationTextSchema } from './durationText';
import { messages } from './messages';

export const audioLengthFieldSchema = v.pipe(
  durationTextSchema,
  v.transform((minutes) => minutes || null),
);

/** Outputs `selectedTags` and the typed ones. An invalid tag is reported as the field's own issue. */
export function createTagsFieldSchema(
  selectedTags: string[],
  knownTags: string[],
): v.GenericSchema<string, string[]> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = v.safeParse(tagsSchema, addTags(selectedTags, dataset.value, knownTags));
      if (result.success) return result.output;
      addIssue({ message: result.issues[0].message });
      return NEVER;
    }),
  );
}

export const noteFormSchema = v.object({
  type: noteSchema.entries.type,
  text: v.pipe(noteSchema.entries.text, v.nonEmpty(messages.emptyNote)),
  page: createNumberFieldSchema<number | null>(noteSchema.entries.page, null),
});
