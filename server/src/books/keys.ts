import { createHash } from 'node:crypto';
import { toSeriesKey, toTextKey } from '@reading-habit/core/books/text';

const PLAIN_KEY_PATTERN = /^[\p{L}\p{N}\p{M}]{1,64}$/u;

/**
 * Returns the comparison key of `text` as one short alphanumeric token. Other keys are hashed,
 * because PostgreSQL limits the size of an index entry and FTS5 splits terms at punctuation.
 */
export function toIndexKey(text: string): string {
  const key = toTextKey(text);
  return PLAIN_KEY_PATTERN.test(key) ? key : createHash('sha256').update(key).digest('hex');
}

export function toSeriesIndexKey(seriesName: string): string {
  return toIndexKey(toSeriesKey(seriesName));
}

/** Returns the index keys of the title and the first author, separated by a space. */
export function toMatchKey(title: string, [firstAuthor = '']: string[]): string {
  return `${toIndexKey(title)} ${toIndexKey(firstAuthor)}`;
}
