import { valibotResolver } from '@hookform/resolvers/valibot';
import { NOTE_TYPES } from '@reading-habit/core/records/fields';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormField } from '../../ui/FormField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { typography } from '../../ui/tokens';
import { FormSheet } from '../log/FormSheet';
import { saveEdit } from '../log/saveEdit';
import { noteFormSchema } from './forms';
import { messages } from './messages';
import type { NoteFields } from './RecordEditor';

const TYPE_OPTIONS = NOTE_TYPES.map((value) => ({ value, label: messages.noteTypes[value] }));

interface NoteSheetProps {
  /** Fills the form. Absent for a new note. */
  note?: NoteFields;
  onSave: (fields: NoteFields) => Promise<void>;
  onClose: () => void;
}

export function NoteSheet({ note, onSave, onClose }: NoteSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(noteFormSchema),
    defaultValues: {
      type: note?.type ?? 'note',
      text: note?.text ?? '',
      page: String(note?.page ?? ''),
    },
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const typeName = messages.noteTypes[typeField.value];
  const submitNote = handleSubmit(async (fields) => {
    if (await saveEdit(() => onSave(fields))) onClose();
  });

  return (
    <FormSheet
      title={note ? messages.editNote(typeName) : messages.newNoteTitle(typeName)}
      submitLabel={messages.save}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitNote}
      onClose={onClose}
    >
      <SegmentedControl
        role="radio"
        label={messages.noteType}
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormField
        control={control}
        name="text"
        label={messages.noteText}
        hint={messages.privateHint}
        multiline
        autoFocus={!note}
        style={styles.text}
      />
      <FormField
        control={control}
        name="page"
        label={messages.page}
        placeholder={messages.optional}
        inputMode="numeric"
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ text: { ...typography.prose, minHeight: 140, maxHeight: 260 } });
