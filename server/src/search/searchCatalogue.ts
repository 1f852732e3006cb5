import type { Book } from '@reading-habit/core/books/contract';
import { parseIsbn } from '@reading-habit/core/books/isbn';
import { toIndexKey } from '../books/keys';
import { matchBooksByIsbn } from '../books/matching';
import { BOOK_SUMMARY_COLUMNS, toBook } from '../books/queries';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import { findAbbreviatedRanks, findCorrectedRanks, findLiteralRanks } from './candidates';
import { listQueryWords } from './words';

const selectRanksByTitle = prepareQuery((db, params: { titleKey: string; limit: number }) =>
  db
    .selectFrom('books')
    .select('searchRank')
    .where('titleKey', '=', params.titleKey)
    .orderBy('searchRank')
    .limit(params.limit)
    .$narrowType<{ searchRank: number }>(),
);

async function findWordRanks(db: Db, words: string[], limit: number): Promise<number[]> {
  if (words.length === 0) return [];
  const literalRanks = await findLiteralRanks(db, words, limit);
  if (literalRanks.length > 0) return literalRanks;
  const abbreviatedRanks = await findAbbreviatedRanks(db, words, limit);
  return [...abbreviatedRanks, ...(await findCorrectedRanks(db, words, words, limit))];
}

/** Returns the first `limit` catalogue books for a reader's query, best match first. */
export async function searchCatalogue(db: Db, query: string, limit: number): Promise<Book[]> {
  const selectBooks = db
    .selectFrom('books')
    .select([...BOOK_SUMMARY_COLUMNS, 'description', 'searchRank']);
  const isbn = parseIsbn(query);
  if (isbn) {
    const book = (await matchBooksByIsbn(db, [isbn])).get(isbn);
    return book ? (await selectBooks.where('id', '=', book.id).execute()).map(toBook) : [];
  }
  const titleRows = await selectRanksByTitle(db, { titleKey: toIndexKey(query), limit });
  const wordRanks = await findWordRanks(db, listQueryWords(query).slice(0, 16), limit);
  const ranks = [...new Set([...titleRows.map((row) => row.searchRank), ...wordRanks])].slice(
    0,
    limit,
  );
  if (ranks.length === 0) return [];
  const rows = await selectBooks.where('searchRank', 'in', ranks).execute();
  return ranks.flatMap((rank) => rows.filter((row) => row.searchRank === rank)).map(toBook);
}
