import type { ReactElement } from 'react';
import { DateTimeInput } from './DateTimeInput';
import { Field, type FieldProps } from './Field';

interface TimeFieldProps extends FieldProps {
  /** HH:mm, on a 24-hour clock. */
  value: string | null;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <DateTimeInput
        mode="time"
        label={fieldProps.label}
        value={value}
        onChange={onChange}
        isInvalid={Boolean(fieldProps.error)}
      />
    </Field>
  );
}
