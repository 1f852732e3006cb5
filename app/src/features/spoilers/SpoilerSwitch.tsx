import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { SwitchRow } from '../../ui/SwitchRow';
import { messages } from './messages';

export function SpoilerSwitch<Values extends FieldValues, Output>(
  props: UseControllerProps<Values, FieldPath<Values>, Output>,
): ReactElement {
  const { field } = useController(props);
  return (
    <SwitchRow
      label={messages.switchLabel}
      description={messages.switchDescription}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
