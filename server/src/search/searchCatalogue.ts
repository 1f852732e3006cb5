import type { Book } from '@reading-habit/core/books/contract';
import { parseIsbn } from '@reading-habit/core/books/isbn';
import { foldText } from '@reading-habit/core/books/text';
import { toIndexKey } from '../books/keys';
import { matchBooksByIsbn } from '../books/matching';
import { BOOK_SUMMARY_COLUMNS, toBook } from '../books/queries';
import type { Db } from '../db/database';
import { isInList, prepareQuery } from '../db/preparedQuery';
import {
  findAbbreviatedRanks,
  findCorrectedRanks,
  findHalfQueryRanks,
  findLiteralRanks,
} from './candidates';
import { matchTitles, rankFuzzyHits, rankLiteralHits, RERANKED_COUNT, type Hit } from './ranking';
import { isUnspacedScript, listQueryWords } from './words';

const MIN_CONCLUSIVE_MATCH_COUNT = 5;
const MIN_CONCLUSIVE_WORD_COUNT = 3;

const selectRanksByTitle = prepareQuery((db, params: { titleKey: string; limit: number }) =>
  db
    .selectFrom('books')
    .select('searchRank')
    .where('titleKey', '=', params.titleKey)
    // The addition stops the planner from scanning the `searchRank` index to avoid a sort.
    .orderBy((eb) => eb('searchRank', '+', eb.lit(0)))
    .limit(params.limit)
    .$narrowType<{ searchRank: number }>(),
);

const selectBooksByRank = prepareQuery((db, params: { ranks: number[] }) =>
  db
    .selectFrom('books')
    .select([...BOOK_SUMMARY_COLUMNS, 'description', 'otherTitles', 'searchRank'])
    .where(isInList(db, 'searchRank', params.ranks)),
);

/** A mistyped query of one or two words can have a few false positive matches. */
function isConclusive(matchCount: number, words: string[]): boolean {
  return matchCount >= (words.length >= MIN_CONCLUSIVE_WORD_COUNT ? 1 : MIN_CONCLUSIVE_MATCH_COUNT);
}

async function searchByIsbn(db: Db, isbn: string): Promise<Book[]> {
  const summary = (await matchBooksByIsbn(db, [isbn])).get(isbn);
  if (!summary) return [];
  const rows = await db
    .selectFrom('books')
    .select('description')
    .where('id', '=', summary.id)
    .execute();
  return rows.map(({ description }) => ({ ...summary, description }));
}

/** Keeps the order of `ranks`, without repeats. A book rewritten since the lookup is left out. */
async function loadHits(db: Db, query: string, ranks: number[]): Promise<Hit[]> {
  if (ranks.length === 0) return [];
  const rows = await selectBooksByRank(db, { ranks });
  const rowsByRank = new Map(rows.map((row) => [row.searchRank, row]));
  const queryWords = foldText(query).split(' ');
  return [...new Set(ranks)].flatMap((rank) => {
    const row = rowsByRank.get(rank);
    if (!row) return [];
    const book = toBook(row);
    const titles = [book.title, ...(JSON.parse(row.otherTitles) as string[])];
    return { book, rank, ...matchTitles(queryWords, titles, book.authors) };
  });
}

async function findLiteralHits(
  db: Db,
  query: string,
  words: string[],
  limit: number,
): Promise<Hit[]> {
  const titleRows = await selectRanksByTitle(db, { titleKey: toIndexKey(query), limit });
  const wordRanks = await findLiteralRanks(db, words, limit);
  const hits = await loadHits(db, query, [...titleRows.map((row) => row.searchRank), ...wordRanks]);
  return rankLiteralHits(hits);
}

async function findFuzzyHits(
  db: Db,
  query: string,
  words: string[],
  limit: number,
): Promise<Hit[]> {
  const ranks = await findAbbreviatedRanks(db, words, limit);
  if (!isConclusive(ranks.length, words))
    ranks.push(...(await findCorrectedRanks(db, words, limit)));
  if (ranks.length === 0 && isUnspacedScript(query)) {
    const hits = await loadHits(db, query, await findHalfQueryRanks(db, query, limit));
    return hits.filter((hit) => hit.isMistyped);
  }
  return rankFuzzyHits(await loadHits(db, query, ranks));
}

/** Returns the first `limit` catalogue books for a query: exact titles, then the better known. */
export async function searchCatalogue(db: Db, query: string, limit: number): Promise<Book[]> {
  const isbn = parseIsbn(query);
  if (isbn) return searchByIsbn(db, isbn);

  const words = listQueryWords(query);
  const candidateLimit = Math.max(limit, RERANKED_COUNT);
  const hits = await findLiteralHits(db, query, words, candidateLimit);

  if (!isConclusive(hits.length, words) && !hits[0]?.isExact) {
    // Beside literal matches, a guess is noise unless it resembles the title or is better known.
    const literalRanks = hits.map((hit) => hit.rank);
    const isPlausible = ({ rank, isMistyped, isUnfinished }: Hit): boolean =>
      isMistyped || isUnfinished || rank < Math.min(...literalRanks);
    const fuzzyHits = await findFuzzyHits(db, query, words, candidateLimit);
    hits.push(...fuzzyHits.filter((hit) => !literalRanks.includes(hit.rank) && isPlausible(hit)));
  }
  return hits.slice(0, limit).map((hit) => hit.book);
}
