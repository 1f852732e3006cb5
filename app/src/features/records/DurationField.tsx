import { MAX_AUDIO_HOURS } from '@reading-habit/core/records/fields';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Column } from '../../ui/Column';
import { Field } from '../../ui/Field';
import type { FormFieldProps } from '../../ui/FormField';
import { useInputStyles } from '../../ui/inputStyles';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { joinDurationText, splitDurationText } from './durationText';
import { messages } from './messages';

/** A FormField with inputs for hours and minutes. Its value and `placeholder` are duration text. */
export function DurationField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hideLabel,
  hint,
  placeholder,
  autoFocus,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { hours, minutes } = splitDurationText(field.value);
  // Typing only minutes adopts the placeholder's hours. After that, an empty input means 0.
  const placeholders = splitDurationText(field.value ? '' : (placeholder ?? ''));
  const inputStyles = useInputStyles();
  const inputProps = {
    hideLabel: true,
    inputMode: 'numeric',
    'aria-invalid': fieldState.invalid,
    style: fieldState.invalid && inputStyles.invalid,
    ...props,
  } as const;
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={fieldState.error?.message}>
      <Row>
        <Column grow>
          <TextField
            {...inputProps}
            label={messages.hoursOf(label)}
            value={hours}
            placeholder={placeholders.hours || '0'}
            maxLength={String(MAX_AUDIO_HOURS).length}
            autoFocus={autoFocus}
            onChangeText={(text) => field.onChange(joinDurationText(text, minutes))}
          />
        </Column>
        <Text color="muted" aria-hidden>
          {messages.hourUnit}
        </Text>
        <Column grow>
          <TextField
            {...inputProps}
            label={messages.minutesOf(label)}
            value={minutes}
            placeholder={placeholders.minutes || '0'}
            maxLength={2}
            onChangeText={(text) =>
              field.onChange(joinDurationText(hours || placeholders.hours, text))
            }
          />
        </Column>
        <Text color="muted" aria-hidden>
          {messages.minuteUnit}
        </Text>
      </Row>
    </Field>
  );
}
