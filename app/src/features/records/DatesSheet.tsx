import { valibotResolver } from '@hookform/resolvers/valibot';
import type { LocalDate } from '@reading-habit/core/dates';
import {
  createReadDatesSchema,
  MIN_READ_DATE,
  type ReadDates,
} from '@reading-habit/core/records/rules';
import type { ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { Column } from '../../ui/Column';
import { DateField } from '../../ui/DateField';
import { InlineButton } from '../../ui/InlineButton';
import type { EntrySheetProps } from '../log/entryProps';
import { FormSheet } from '../log/FormSheet';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';

export function DatesSheet({ logStore, entry, onClose }: EntrySheetProps): ReactElement {
  const today = logStore.getToday();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(createReadDatesSchema(today)),
    defaultValues: { startedAt: entry.startedAt, finishedAt: entry.finishedAt },
  });
  const submitDates = handleSubmit(async (dates) => {
    if (await saveEdit(() => logStore.updateEntry(entry.id, () => dates))) onClose();
  });

  return (
    <FormSheet
      title={messages.dates}
      submitLabel={messages.save}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitDates}
      onClose={onClose}
    >
      <ReadDateField control={control} name="startedAt" today={today} />
      {(entry.status === 'finished' || entry.finishedAt !== null) && (
        <ReadDateField control={control} name="finishedAt" today={today} />
      )}
    </FormSheet>
  );
}

interface ReadDateFieldProps {
  control: Control<ReadDates>;
  name: keyof ReadDates;
  today: LocalDate;
}

function ReadDateField({ control, name, today }: ReadDateFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="sm">
      <DateField
        label={messages.dateLabels[name]}
        value={field.value}
        onChange={field.onChange}
        minDate={MIN_READ_DATE}
        maxDate={today}
        hint={name === 'finishedAt' && field.value === null ? messages.undatedHint : undefined}
        error={fieldState.error?.message}
      />
      {field.value !== null && (
        <InlineButton label={messages.clearDateLabels[name]} onPress={() => field.onChange(null)} />
      )}
    </Column>
  );
}
