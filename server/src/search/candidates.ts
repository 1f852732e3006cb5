import type { Db } from '../db/database';
import { getSearchIndex } from './engines';
import type { IndexQuery, Term } from './searchIndex';
import { findCorrections } from './typos';
import { isUnspacedScript } from './words';

/** The reader may still be typing the last word. A lone character starts an indexed bigram. */
function toTerms(words: string[]): Term[] {
  return words.map((text, index) => ({
    text,
    isPrefix: isUnspacedScript(text) ? [...text].length === 1 : index === words.length - 1,
  }));
}

export function findLiteralRanks(db: Db, words: string[], limit: number): Promise<number[]> {
  const query = toTerms(words).map((term) => [term]);
  return getSearchIndex(db).findRanks(db, query, limit);
}

/** Treats every word as unfinished, as in "har pot". */
export async function findAbbreviatedRanks(
  db: Db,
  words: string[],
  limit: number,
): Promise<number[]> {
  if (words.length === 1) return [];
  const query = words.map((text) => [{ text, isPrefix: true }]);
  return getSearchIndex(db).findRanks(db, query, limit);
}

/** Lets each of `suspectWords` also match the indexed words that are one edit away. */
export async function findCorrectedRanks(
  db: Db,
  words: string[],
  suspectWords: string[],
  limit: number,
): Promise<number[]> {
  const corrections = await findCorrections(db, suspectWords);
  const query: IndexQuery = toTerms(words).map((term) => [
    term,
    ...(corrections.get(term.text) ?? []).map((text) => ({ text, isPrefix: false })),
  ]);
  if (query.every((clause) => clause.length === 1)) return [];
  return getSearchIndex(db).findRanks(db, query, limit);
}
