import { valibotResolver } from '@hookform/resolvers/valibot';
import type { Book } from '@reading-habit/core/books/contract';
import type { CatalogueBookFields } from '@reading-habit/core/catalogueEditing/contract';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { Column } from '../../../ui/Column';
import { FormField } from '../../../ui/FormField';
import { Row } from '../../../ui/Row';
import { FormSheet } from '../../log/FormSheet';
import { bookFormSchema, toBookFormValues } from './bookForm';
import { messages } from './messages';

// A year BCE is negative, and the numeric keypad of iOS has no minus sign.
const YEAR_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface BookFormSheetProps {
  title: string;
  initialBook: Partial<Book>;
  /** Says who will see the book. */
  notice: ReactNode;
  hasDescription?: boolean;
  /** Reports its own failure. The form keeps its values until it is unmounted. */
  onSave: (fields: CatalogueBookFields) => unknown;
  isSaving?: boolean;
  onClose: () => void;
}

/** The form of both private and catalogue books. */
export function BookFormSheet({
  title,
  initialBook,
  notice,
  hasDescription,
  onSave,
  isSaving = false,
  onClose,
}: BookFormSheetProps): ReactElement {
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: valibotResolver(bookFormSchema),
    defaultValues: toBookFormValues(initialBook),
  });
  return (
    <FormSheet
      title={title}
      submitLabel={messages.save}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting || isSaving}
      onSubmit={handleSubmit((fields) => onSave(fields))}
      onClose={onClose}
    >
      {notice}
      <FormField
        control={control}
        name="title"
        label={messages.title}
        autoFocus={!initialBook.title}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('authors')}
      />
      <FormField
        control={control}
        name="authors"
        label={messages.authors}
        autoFocus={Boolean(initialBook.title) && !initialBook.authors}
        hint={messages.listHint}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('pageCount')}
      />
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormField
            control={control}
            name="pageCount"
            label={messages.pageCount}
            inputMode="numeric"
          />
        </Column>
        <Column grow>
          <FormField
            control={control}
            name="publishedYear"
            label={messages.publishedYear}
            keyboardType={YEAR_KEYBOARD_TYPE}
          />
        </Column>
      </Row>
      <FormField
        control={control}
        name="isbn13"
        label={messages.isbn}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormField
            control={control}
            name="seriesName"
            label={messages.seriesName}
            autoCapitalize="words"
          />
        </Column>
        <Column grow>
          <FormField
            control={control}
            name="seriesPosition"
            label={messages.seriesPosition}
            inputMode="decimal"
          />
        </Column>
      </Row>
      <FormField
        control={control}
        name="subjects"
        label={messages.subjects}
        hint={messages.listHint}
        autoCapitalize="none"
      />
      {hasDescription && (
        <FormField control={control} name="description" label={messages.description} multiline />
      )}
    </FormSheet>
  );
}
