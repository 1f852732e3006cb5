import { tagsSchema } from '@reading-habit/core/records/fields';
import { addTags, toTagKey } from '@reading-habit/core/records/rules';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { Chip } from '../../ui/Chip';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Row';
import type { EntrySheetProps } from '../log/entryProps';
import { FormSheet } from '../log/FormSheet';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';
import { listTags, MAX_TAG_CHIPS } from './tags';

/** Saves the selected chips together with any tags typed in the field. */
export function TagsSheet({ logStore, entry, onClose }: EntrySheetProps): ReactElement {
  const [knownTags] = useState(() => listTags(logStore.entries));
  const ownKeys = entry.tags.map(toTagKey);
  const otherTags = knownTags.filter((tag) => !ownKeys.includes(toTagKey(tag)));
  const chipTags = [...new Set(entry.tags), ...otherTags.slice(0, MAX_TAG_CHIPS)];

  const { control, handleSubmit, formState, setValue, setError } = useForm({
    defaultValues: { selectedTags: entry.tags, text: '' },
  });
  const selectedTags = useWatch({ control, name: 'selectedTags' });

  function toggleTag(tag: string): void {
    const tags = selectedTags.includes(tag)
      ? selectedTags.filter((other) => other !== tag)
      : [...selectedTags, tag];
    setValue('selectedTags', tags, { shouldDirty: true });
  }

  const submitTags = handleSubmit(async ({ text }) => {
    const result = v.safeParse(tagsSchema, addTags(selectedTags, text, knownTags));
    if (!result.success) return setError('text', { message: result.issues[0].message });
    const tags = result.output;
    if (await saveEdit(() => logStore.updateEntry(entry.id, () => ({ tags })))) onClose();
  });

  return (
    <FormSheet
      title={messages.tags}
      submitLabel={messages.save}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitTags}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="text"
        label={messages.newTag}
        placeholder={messages.newTagPlaceholder}
        hint={messages.newTagHint}
        autoCapitalize="none"
        autoFocus={chipTags.length === 0}
        enterKeyHint="done"
        onSubmitEditing={() => submitTags()}
      />
      {chipTags.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {chipTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              selected={selectedTags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </Row>
      )}
    </FormSheet>
  );
}
