import type { Book } from '@reading-habit/core/books/contract';
import { foldText, toTextKey } from '@reading-habit/core/books/text';
import { isWithinOneEdit } from './typos';
import { listIndexWords } from './words';

/** How many of the best-known matches can be promoted. Fixed, so that pages agree. */
export const RERANKED_COUNT = 30;
/** Best-known matches that precede unfinished titles: "har" lists Harry Potter before Harvest. */
const LEADING_BEST_KNOWN_COUNT = 2;

/** Whether the query is the book's whole title: as written, with a typo, or with words cut short. */
interface TitleMatch {
  isExact: boolean;
  isMistyped: boolean;
  isUnfinished: boolean;
}

export interface Hit extends TitleMatch {
  book: Book;
  rank: number;
}

/** Returns the query, and each remainder after words of the authors' names leave one end of it. */
function listPossibleTitleKeys(queryWords: string[], authors: string[]): string[] {
  const nameWords = ['by', ...authors.flatMap(listIndexWords)];
  const isNameWord = queryWords.map((word) => nameWords.some((name) => name.startsWith(word)));
  const keys = [queryWords.join('')];
  for (let start = 1; start < queryWords.length && isNameWord[start - 1]; start++) {
    keys.push(queryWords.slice(start).join(''));
  }
  for (let end = queryWords.length - 1; end > 0 && isNameWord[end]; end--) {
    keys.push(queryWords.slice(0, end).join(''));
  }
  return keys;
}

function isUnfinishedTitle(queryWords: string[], title: string): boolean {
  const titleWords = foldText(title).split(' ');
  return (
    titleWords.length === queryWords.length &&
    queryWords.every((word, index) => titleWords[index]?.startsWith(word))
  );
}

/** Compares a query with each of a book's titles, ignoring an author's name before or after it. */
export function matchTitles(queryWords: string[], titles: string[], authors: string[]): TitleMatch {
  const titleKeys = titles.map(toTextKey);
  const keys = listPossibleTitleKeys(queryWords, authors);
  return {
    isExact: keys.some((key) => titleKeys.includes(key)),
    isMistyped: keys.some((key) => titleKeys.some((titleKey) => isWithinOneEdit(key, titleKey))),
    isUnfinished: titles.some((title) => isUnfinishedTitle(queryWords, title)),
  };
}

function sortGroupsFirst(hits: Hit[], predicates: ((hit: Hit, index: number) => boolean)[]): Hit[] {
  const leadingHits = hits.slice(0, RERANKED_COUNT);
  return [
    ...new Set([...predicates.flatMap((predicate) => leadingHits.filter(predicate)), ...hits]),
  ];
}

export function rankLiteralHits(hits: Hit[]): Hit[] {
  return sortGroupsFirst(hits, [
    (hit) => hit.isExact,
    (_hit, index) => index < LEADING_BEST_KNOWN_COUNT,
    (hit) => hit.isUnfinished,
  ]);
}

export function rankFuzzyHits(hits: Hit[]): Hit[] {
  return sortGroupsFirst(hits, [
    (hit) => hit.isExact,
    (hit) => hit.isMistyped,
    (hit) => hit.isUnfinished,
  ]);
}
