import type { Book } from '@reading-habit/core/books/contract';
import { parseIsbn } from '@reading-habit/core/books/isbn';
import { foldText } from '@reading-habit/core/books/text';
import { toIndexKey } from '../books/keys';
import { matchBooksByIsbn } from '../books/matching';
import { BOOK_SUMMARY_COLUMNS, toBook } from '../books/queries';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import { findAbbreviatedRanks, findCorrectedRanks, findLiteralRanks } from './candidates';
import { matchTitle, rankFuzzyHits, rankLiteralHits, RERANKED_COUNT, type Hit } from './ranking';
import { listQueryWords } from './words';

/** Further words of a query are ignored. */
const MAX_QUERY_WORDS = 16;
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

/** A mistyped query of one or two words can match a few books by accident. */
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
  const rows = await db
    .selectFrom('books')
    .select([...BOOK_SUMMARY_COLUMNS, 'description', 'searchRank'])
    .where('searchRank', 'in', ranks)
    .execute();
  const booksByRank = new Map(rows.map((row) => [row.searchRank, toBook(row)]));
  const queryWords = foldText(query).split(' ');
  return [...new Set(ranks)].flatMap((rank) => {
    const book = booksByRank.get(rank);
    return book ? { book, rank, ...matchTitle(queryWords, book) } : [];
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
  return rankFuzzyHits(await loadHits(db, query, ranks));
}

/** Returns the first `limit` catalogue books for a query: exact titles, then the better known. */
export async function searchCatalogue(db: Db, query: string, limit: number): Promise<Book[]> {
  const isbn = parseIsbn(query);
  if (isbn) return searchByIsbn(db, isbn);

  const words = listQueryWords(query).slice(0, MAX_QUERY_WORDS);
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
