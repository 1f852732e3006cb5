import { valibotResolver } from '@hookform/resolvers/valibot';
import { getPageCount } from '@reading-habit/core/log/rules';
import { getAudioLengthFields } from '@reading-habit/core/records/audio';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { EntrySheetProps } from '../log/entryProps';
import { FormSheet } from '../log/FormSheet';
import { saveEdit } from '../log/saveEdit';
import { DurationField } from './DurationField';
import { toDurationText } from './durationText';
import { audioLengthFormSchema } from './forms';
import { messages } from './messages';

export function AudioLengthSheet({
  logStore,
  entry,
  book,
  onClose,
}: EntrySheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(audioLengthFormSchema),
    defaultValues: { length: toDurationText(entry.audioLengthMinutes) },
  });
  const submitLength = handleSubmit(async ({ length }) => {
    const isSaved = await saveEdit(() =>
      logStore.updateEntry(entry.id, (current) =>
        getAudioLengthFields(current, length, getPageCount(current, book)),
      ),
    );
    if (isSaved) onClose();
  });

  return (
    <FormSheet
      title={messages.audioLength}
      submitLabel={messages.save}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitLength}
      onClose={onClose}
    >
      <DurationField
        control={control}
        name="length"
        label={messages.length}
        hint={messages.audioLengthHint}
        autoFocus
        onSubmitEditing={() => submitLength()}
      />
    </FormSheet>
  );
}
