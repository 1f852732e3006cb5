import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { Field } from './Field';
import { Row } from './Row';

interface ChipGroupProps<Value> {
  label: string;
  hideLabel?: boolean;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value | undefined;
  /** Receives undefined when the selected chip is pressed again. */
  onChange: (value: Value | undefined) => void;
}

/** Chips of which at most one is selected. With no options it takes no space. */
export function ChipGroup<Value extends string | number>({
  label,
  hideLabel,
  options,
  getLabel,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <Field label={label} hideLabel={hideLabel}>
      <Row wrap role="radiogroup" aria-label={label} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getLabel(option)}
            selected={option === value}
            onPress={() => onChange(option === value ? undefined : option)}
          />
        ))}
      </Row>
    </Field>
  );
}
