import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '../../ui/FormField';
import type { EntrySheetProps } from './entryProps';
import { pageCountFormSchema } from './forms';
import { FormSheet } from './FormSheet';
import { messages } from './messages';
import { saveEdit } from './saveEdit';

export function PageCountSheet({ logStore, entry, book, onClose }: EntrySheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(pageCountFormSchema),
    defaultValues: { pageCount: String(entry.pageCount ?? '') },
  });
  const submitPageCount = handleSubmit(async ({ pageCount }) => {
    if (await saveEdit(() => logStore.setPageCount(entry.id, pageCount))) onClose();
  });

  return (
    <FormSheet
      title={messages.editPageCount}
      submitLabel={messages.save}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitPageCount}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="pageCount"
        label={messages.pageCount}
        hint={messages.pageCountHint(book.pageCount)}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => submitPageCount()}
      />
    </FormSheet>
  );
}
