import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { SearchDocument } from './documents';
import { expandPrefixes } from './prefixes';
import type { IndexQuery, SearchIndex, Term } from './searchIndex';

// GIN answers a prefix by reading every entry under it, so short prefixes are stored as lexemes.
const MAX_INDEXED_PREFIX_LENGTH = 3;

/** The best-known documents from which a query's frequency is estimated. */
const SAMPLE_SIZE = 1000;
const MAX_SCAN_SIZE = 15_000;

function listPrefixLexemes(word: string): string[] {
  const characters = [...word].slice(0, MAX_INDEXED_PREFIX_LENGTH);
  return characters.map((_, index) => `${characters.slice(0, index + 1).join('')}-`);
}

function toTsvector({ words, facets }: SearchDocument): string {
  return [...words, ...words.flatMap(listPrefixLexemes), ...facets].join(' ');
}

function formatTerm({ text, isPrefix }: Term): string {
  if (!isPrefix) return `'${text}'`;
  return [...text].length > MAX_INDEXED_PREFIX_LENGTH ? `'${text}':*` : `'${text}-'`;
}

function toTsquery(query: IndexQuery): string {
  return query.map((clause) => `(${clause.map(formatTerm).join(' | ')})`).join(' & ');
}

async function scanPopularDocuments(
  db: Db,
  query: IndexQuery,
  scanSize: number,
  limit: number,
): Promise<number[]> {
  const { rows } = await sql<{ rank: number }>`select rank
    from (select * from "searchDocuments" order by rank limit ${scanSize}) as "bestKnown"
    where terms @@ ${toTsquery(query)}::tsquery order by rank limit ${limit}`.execute(db);
  return rows.map((row) => row.rank);
}

/** The subqueries hide the terms and the order from the planner, which then always uses GIN. */
async function searchGinIndex(db: Db, query: IndexQuery, limit: number): Promise<number[]> {
  const tsquery = toTsquery(await expandPrefixes(db, query, MAX_INDEXED_PREFIX_LENGTH));
  const { rows } = await sql<{ rank: number }>`with matches as materialized (
      select rank from "searchDocuments" where terms @@ (select ${tsquery}::tsquery)
    ) select rank from matches order by rank limit ${limit}`.execute(db);
  return rows.map((row) => row.rank);
}

/** A tsvector per book, cast from folded terms so that no parser or dictionary alters them. */
export const postgresIndex: SearchIndex = {
  async addDocuments(db, documents) {
    const ranks = documents.map((document) => document.rank);
    await sql`insert into "searchDocuments" (rank, terms)
      select * from unnest(${ranks}::bigint[], ${documents.map(toTsvector)}::tsvector[])`.execute(
      db,
    );

    const words = [...new Set(documents.flatMap((document) => document.words))];
    await sql`insert into "searchWords" select unnest(${words}::text[])
      on conflict do nothing`.execute(db);
  },

  async removeDocuments(db, ranks) {
    await sql`delete from "searchDocuments" where rank = any(${ranks}::bigint[])`.execute(db);
  },

  // GIN returns matches unordered, so a frequent term would sort much of the table. Such a term
  // fills the page sooner from a scan in rank order.
  async findRanks(db, query, limit) {
    let ranks = await scanPopularDocuments(db, query, SAMPLE_SIZE, limit);
    const sufficientScanSize = Math.ceil((2 * SAMPLE_SIZE * limit) / ranks.length);
    if (ranks.length < limit && sufficientScanSize <= MAX_SCAN_SIZE) {
      ranks = await scanPopularDocuments(db, query, sufficientScanSize, limit);
    }
    return ranks.length === limit ? ranks : searchGinIndex(db, query, limit);
  },

  async filterKnownWords(db, words) {
    const { rows } = await sql<{ word: string }>`select word from "searchWords"
      where word = any(${words}::text[])`.execute(db);
    return rows.map((row) => row.word);
  },

  async runMaintenanceStep(db) {
    await sql`select gin_clean_pending_list('"searchDocumentsByTerm"')`.execute(db);
    // Until autovacuum gathers statistics, even a lookup by ISBN would get a slow parallel plan.
    await sql`analyze books, "bookIsbns", "bookOtherTitles", "searchDocuments", "searchWords"`.execute(
      db,
    );
    return false;
  },
};
