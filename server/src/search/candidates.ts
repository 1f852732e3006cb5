import type { Db } from '../db/database';
import { getSearchIndex } from './engines';
import type { Term } from './searchIndex';
import { findCorrections } from './typos';
import { isUnspacedScript, listQueryWords } from './words';

/** Each corrected word costs several hundred dictionary lookups. */
const MAX_CORRECTED_WORDS = 6;
/** One edit would turn a shorter query into too many unrelated titles. */
const MIN_HALVED_QUERY_LENGTH = 3;

/** Words that readers add or misremember, as in "the dune by frank herbert". */
const STOP_WORDS = new Set(['a', 'an', 'and', 'by', 'for', 'in', 'of', 'on', 'the', 'to']);

/** The reader may still be typing the last word. A lone character starts an indexed bigram. */
function toTerms(words: string[]): Term[] {
  return words.map((text, index) => ({
    text,
    isPrefix: isUnspacedScript(text) ? [...text].length === 1 : index === words.length - 1,
  }));
}

/** Finds the books that hold every word as typed. */
export async function findLiteralRanks(db: Db, words: string[], limit: number): Promise<number[]> {
  if (words.length === 0) return [];
  const query = toTerms(words).map((term) => [term]);
  return getSearchIndex(db).findRanks(db, query, limit);
}

/** Treats every word as unfinished, as in "har pot". */
export async function findAbbreviatedRanks(
  db: Db,
  words: string[],
  limit: number,
): Promise<number[]> {
  if (words.length < 2) return [];
  const query = words.map((text) => [{ text, isPrefix: true }]);
  return getSearchIndex(db).findRanks(db, query, limit);
}

/**
 * Lets words also match the indexed words one edit away. The first attempt corrects only the words
 * that no book holds, which is cheap and precise. The second corrects any word, since a typo can
 * spell a real word, and the third also ignores stop words.
 */
export async function findCorrectedRanks(
  db: Db,
  words: string[],
  limit: number,
): Promise<number[]> {
  const index = getSearchIndex(db);
  const findRanks = (terms: Term[], corrections: Map<string, string[]>): Promise<number[]> => {
    const query = terms.map((term) => [
      term,
      ...(corrections.get(term.text) ?? []).map((text) => ({ text, isPrefix: false })),
    ]);
    return index.findRanks(db, query, limit);
  };
  if (words.length === 0) return [];
  const terms = toTerms(words);

  const knownWords = await index.filterKnownWords(db, words);
  const unknownWords = words.filter((word) => !knownWords.includes(word));
  const corrections = await findCorrections(db, unknownWords.slice(0, MAX_CORRECTED_WORDS));
  if (corrections.size > 0) {
    const ranks = await findRanks(terms, corrections);
    if (ranks.length > 0) return ranks;
  }

  const suspectWords = words.filter((word) => knownWords.includes(word) && !STOP_WORDS.has(word));
  const furtherCorrections = await findCorrections(db, suspectWords.slice(0, MAX_CORRECTED_WORDS));
  const allCorrections = new Map([...corrections, ...furtherCorrections]);
  if (furtherCorrections.size > 0) {
    const ranks = await findRanks(terms, allCorrections);
    if (ranks.length > 0) return ranks;
  }

  const contentTerms = terms.filter((term) => !STOP_WORDS.has(term.text));
  if (contentTerms.length === 0 || contentTerms.length === terms.length) return [];
  return findRanks(contentTerms, corrections);
}

/**
 * Finds the books that hold either half of `query`, for scripts with too many characters to try
 * every edit. The halves omit the middle character, so one typo leaves at least one of them intact.
 */
export async function findHalfQueryRanks(db: Db, query: string, limit: number): Promise<number[]> {
  const characters = [...query];
  if (characters.length < MIN_HALVED_QUERY_LENGTH) return [];
  const middleIndex = Math.floor(characters.length / 2);
  const halves = [characters.slice(0, middleIndex), characters.slice(middleIndex + 1)];
  const rankLists = await Promise.all(
    halves.map((half) => findLiteralRanks(db, listQueryWords(half.join('')), limit)),
  );
  return rankLists.flat();
}
