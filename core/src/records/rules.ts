import * as v from 'valibot';
import type { BookSummary } from '../books/contract';
import { foldLetters } from '../books/text';
import type { LocalDate } from '../dates';
import type { LogEntry } from '../log/rows';
import { localDateSchema } from '../schemas';

/** An earlier date is a mistyped year. */
export const MIN_READ_DATE = '1900-01-01';

export interface Read {
  entry: LogEntry;
  book: BookSummary;
}

export type ReadDates = Pick<LogEntry, 'startedAt' | 'finishedAt'>;

/** Either date can be unknown. Forms show its messages. */
export function createReadDatesSchema(today: LocalDate): v.GenericSchema<ReadDates> {
  const dateSchema = v.nullable(
    v.pipe(
      localDateSchema,
      v.minValue(MIN_READ_DATE, 'Check the year'),
      v.maxValue(today, 'That date hasn’t come yet'),
    ),
  );
  return v.pipe(
    v.object({ startedAt: dateSchema, finishedAt: dateSchema }),
    v.forward(
      v.check(
        ({ startedAt, finishedAt }) => !startedAt || !finishedAt || startedAt <= finishedAt,
        'That’s before you started',
      ),
      ['finishedAt'],
    ),
  );
}

/** Tags that differ only in case or accents are one tag. Punctuation counts: "C" is not "C++". */
export function toTagKey(tag: string): string {
  return foldLetters(tag);
}

/** Adds the comma-separated tags of `text`, each spelled as in `knownTags` if it is there. */
export function addTags(
  tags: readonly string[],
  text: string,
  knownTags: readonly string[],
): string[] {
  const spellingsByKey = new Map([...knownTags, ...tags].map((tag) => [toTagKey(tag), tag]));
  const result = new Set(tags);
  for (const typedTag of text.split(/[,，、]/).map((part) => part.trim())) {
    if (!typedTag) continue;
    const tag = spellingsByKey.get(toTagKey(typedTag)) ?? typedTag;
    spellingsByKey.set(toTagKey(tag), tag);
    result.add(tag);
  }
  return [...result];
}

/** Returns the latest private rating among `reads`, which are latest first, with a half rounded up. */
export function suggestReviewRating(reads: readonly LogEntry[]): number | null {
  const rating = reads.find((entry) => entry.rating !== null)?.rating;
  return rating ? Math.ceil(rating) : null;
}
