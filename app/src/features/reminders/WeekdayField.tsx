import { normalizeWeekdays } from '@reading-habit/core/reminders/rules';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { messages } from './messages';
import { formatWeekdays } from './reminderText';

interface WeekdayFieldProps {
  value: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({ value, error, onChange }: WeekdayFieldProps): ReactElement {
  function toggleWeekday(weekday: number): void {
    if (value.includes(weekday)) onChange(value.filter((selected) => selected !== weekday));
    else onChange(normalizeWeekdays([...value, weekday]));
  }

  return (
    <Field label={messages.days} hint={formatWeekdays(value)} error={error}>
      <Row wrap role="group" aria-label={messages.days} style={{ gap: 0 }}>
        {messages.weekdayNames.map((name, weekday) => (
          <Chip
            key={name}
            grow
            label={name.slice(0, 2)}
            aria-label={name}
            selected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}
