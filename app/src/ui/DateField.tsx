import type { ReactElement } from 'react';
import { DateTimeInput } from './DateTimeInput';
import { Field, type FieldProps } from './Field';

/** All dates are YYYY-MM-DD. The limits guide the picker; a typed date still needs validation. */
interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
}

export function DateField({ hideLabel, hint, error, ...inputProps }: DateFieldProps): ReactElement {
  return (
    <Field label={inputProps.label} hideLabel={hideLabel} hint={hint} error={error}>
      <DateTimeInput mode="date" isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
