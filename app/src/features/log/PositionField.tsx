import type { LogEntry } from '@reading-habit/core/log/rows';
import { getPageCount, getProgressPercent } from '@reading-habit/core/log/rules';
import { getAudioLength } from '@reading-habit/core/records/audio';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '../../ui/FormField';
import { DurationField } from '../records/DurationField';
import { toDurationText } from '../records/durationText';
import type { EntryViewProps } from './entryProps';
import type { ProgressUnit } from './forms';
import { messages } from './messages';

/** A percent stands in while the length of the book or audiobook is unknown. */
export function getProgressUnit({ entry, book }: EntryViewProps): ProgressUnit {
  if (entry.format === 'audiobook') return getAudioLength(entry) ? 'audioMinutes' : 'percent';
  return getPageCount(entry, book) ? 'page' : 'percent';
}

/** Returns a position as a PositionField holds it. The start of the book is an empty field. */
export function toPositionText(unit: ProgressUnit, value: number): string {
  return unit === 'audioMinutes' ? toDurationText(value) : String(value || '');
}

export function getSavedPositionText(unit: ProgressUnit, entry: LogEntry): string {
  const valuesByUnit = {
    page: entry.currentPage,
    percent: getProgressPercent(entry),
    audioMinutes: entry.audioPositionMinutes,
  };
  return toPositionText(unit, valuesByUnit[unit]);
}

/** Takes a page, a percent, or hours and minutes. */
export function PositionField<Values extends FieldValues, Output>({
  unit,
  ...props
}: Omit<FormFieldProps<Values, Output>, 'label'> & { unit: ProgressUnit }): ReactElement {
  const Input = unit === 'audioMinutes' ? DurationField : FormField;
  return (
    <Input
      label={messages.positionLabels[unit]}
      inputMode="numeric"
      enterKeyHint="done"
      {...props}
    />
  );
}
