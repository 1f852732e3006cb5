import { MAX_AUDIO_MINUTES } from '@reading-habit/core/records/fields';
import * as v from 'valibot';
import { messages } from './messages';

// A form holds the two inputs of a DurationField as one string: "<hours>:<minutes>", or "".

const DURATION_PATTERN = /^(\d*:([0-5]?\d)?)?$/;

export function joinDurationText(hours: string, minutes: string): string {
  return hours || minutes ? `${hours}:${minutes}` : '';
}

export function splitDurationText(text: string): { hours: string; minutes: string } {
  const [hours = '', minutes = ''] = text.split(':');
  return { hours, minutes };
}

export function toDurationText(totalMinutes: number | null): string {
  return totalMinutes ? `${Math.floor(totalMinutes / 60)}:${totalMinutes % 60}` : '';
}

function parseDurationText(text: string): number | null {
  const { hours, minutes } = splitDurationText(text);
  return text ? Number(hours) * 60 + Number(minutes) : null;
}

/** Outputs minutes, or null when both inputs are empty. */
export const durationTextSchema = v.pipe(
  v.string(),
  v.regex(DURATION_PATTERN, messages.invalidDuration),
  v.transform(parseDurationText),
  v.check((minutes) => (minutes ?? 0) <= MAX_AUDIO_MINUTES, messages.invalidDuration),
);
