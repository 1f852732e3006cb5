import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { FormField } from '../../ui/FormField';
import type { TextFieldProps } from '../../ui/TextField';
import { FormSheet } from './FormSheet';
import { messages } from './messages';
import { saveEdit } from './saveEdit';

interface FieldSheetProps<Value> {
  title: string;
  submitLabel?: string;
  Input?: typeof FormField;
  inputProps: TextFieldProps;
  initialText: string;
  /** Parses the field's text into the value that `onSave` receives. */
  schema: v.GenericSchema<string, Value>;
  /** `children` hold a change that is not saved. */
  isDirty?: boolean;
  /** An edit of the log. The sheet closes once it resolves. */
  onSave: (value: Value) => Promise<void>;
  onClose: () => void;
  /** Further controls, under the field. */
  children?: ReactNode;
}

/** A form sheet that saves one field to the log. */
export function FieldSheet<Value>({
  title,
  submitLabel = messages.save,
  Input = FormField,
  inputProps,
  initialText,
  schema,
  isDirty = false,
  onSave,
  onClose,
  children,
}: FieldSheetProps<Value>): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(v.object({ value: schema })),
    defaultValues: { value: initialText },
  });
  const submitValue = handleSubmit(async ({ value }) => {
    if (await saveEdit(() => onSave(value))) onClose();
  });

  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      isDirty={formState.isDirty || isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitValue}
      onClose={onClose}
    >
      <Input
        control={control}
        name="value"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitValue()}
        {...inputProps}
      />
      {children}
    </FormSheet>
  );
}
