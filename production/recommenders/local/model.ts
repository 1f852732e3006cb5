import { setImmediate } from 'node:timers/promises';
import type { Book } from '@reading-habit/core/books/contract';
import { BOOK_SUMMARY_COLUMNS, toBook } from '@reading-habit/server/books/queries';
import type { Db } from '@reading-habit/server/db/database';
import { isBoxSetOrTieIn, isFirstVolume, isOmnibusOf } from './editions';
import { createProfile, type BookProfile } from './profile';
import type { TermIndex } from './termIndex';
import {
  createSubjectIndex,
  createWordIndex,
  extractSubjectTerms,
  extractWordTerms,
} from './terms';

/** Bounds training time, memory and request time, whatever the size of the catalogue. */
const MAX_MODEL_BOOKS = 20_000;
const BOOKS_PER_TURN = 100;

/** What is learned from the catalogue. A book's rank is its index in `books` and in both indexes. */
export interface CatalogueModel {
  /** Best known first. */
  books: BookProfile[];
  ranksById: Map<string, number>;
  ranksByAuthor: Map<string, number[]>;
  /** The books that may be suggested: single works that need no earlier volume. */
  eligibleRanks: number[];
  subjectIndex: TermIndex;
  wordIndex: TermIndex;
}

/** Private books have no `searchRank`, so none is read. */
async function* readBestKnownBooks(db: Db): AsyncGenerator<Book[]> {
  let lastSearchRank = Number.MIN_SAFE_INTEGER;
  for (let bookCount = 0; bookCount < MAX_MODEL_BOOKS; bookCount += BOOKS_PER_TURN) {
    const rows = await db
      .selectFrom('books')
      .select([...BOOK_SUMMARY_COLUMNS, 'description', 'searchRank'])
      .where('searchRank', '>', lastSearchRank)
      .orderBy('searchRank')
      .limit(BOOKS_PER_TURN)
      .$narrowType<{ searchRank: number }>()
      .execute();
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    lastSearchRank = lastRow.searchRank;
    yield rows.map(toBook);
    await setImmediate();
  }
}

function addBook(model: CatalogueModel, book: Book): void {
  // A concurrent catalogue load can move a book into a later batch.
  if (model.ranksById.has(book.id)) return;
  const profile = createProfile(book);
  const rank = model.books.length;
  const authorRanks = model.ranksByAuthor.get(profile.firstAuthorKey) ?? [];
  model.books.push(profile);
  model.ranksById.set(book.id, rank);
  model.ranksByAuthor.set(profile.firstAuthorKey, authorRanks.concat(rank));
  model.subjectIndex.addDocument(extractSubjectTerms(book));
  model.wordIndex.addDocument(extractWordTerms(book));
}

function isEligible({ books, ranksByAuthor }: CatalogueModel, book: BookProfile): boolean {
  if (!isFirstVolume(book) || isBoxSetOrTieIn(book)) return false;
  return !ranksByAuthor.get(book.firstAuthorKey)?.some((rank) => {
    const volume = books[rank];
    return volume?.series?.position === 1 && isOmnibusOf(book, volume);
  });
}

/** Learns from the best-known books in short turns, so that requests are served in between. */
export async function trainCatalogueModel(db: Db): Promise<CatalogueModel> {
  const model: CatalogueModel = {
    books: [],
    ranksById: new Map(),
    ranksByAuthor: new Map(),
    eligibleRanks: [],
    subjectIndex: createSubjectIndex(MAX_MODEL_BOOKS),
    wordIndex: createWordIndex(MAX_MODEL_BOOKS),
  };
  for await (const books of readBestKnownBooks(db)) {
    for (const book of books) addBook(model, book);
  }
  await model.subjectIndex.normalizeDocuments();
  await model.wordIndex.normalizeDocuments();

  for (const [rank, book] of model.books.entries()) {
    if (isEligible(model, book)) model.eligibleRanks.push(rank);
    if (rank % BOOKS_PER_TURN === 0) await setImmediate();
  }
  return model;
}
