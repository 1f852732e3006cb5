import { sql } from 'kysely';
import type { SearchDocument } from './documents';
import type { IndexQuery, SearchIndex, Term } from './searchIndex';

// GIN answers a prefix by reading every entry under it, so short prefixes are stored as lexemes.
const MAX_STORED_PREFIX_LENGTH = 3;

/** How many of the best-known documents are scanned, per requested match, before GIN is used. */
const SCANNED_DOCUMENTS_PER_MATCH = 200;

function listPrefixLexemes(word: string): string[] {
  const characters = [...word].slice(0, MAX_STORED_PREFIX_LENGTH);
  return characters.map((_, index) => `${characters.slice(0, index + 1).join('')}-`);
}

function toTsvector({ words, facets }: SearchDocument): string {
  return [...words, ...words.flatMap(listPrefixLexemes), ...facets].join(' ');
}

function formatTerm({ text, isPrefix }: Term): string {
  if (!isPrefix) return `'${text}'`;
  return [...text].length > MAX_STORED_PREFIX_LENGTH ? `'${text}':*` : `'${text}-'`;
}

function toTsquery(query: IndexQuery): string {
  return query.map((clause) => `(${clause.map(formatTerm).join(' | ')})`).join(' & ');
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

  // GIN returns matches unordered, so a frequent term would sort most of the table. Such a term
  // fills the page from the best-known documents instead. The subqueries fix each plan.
  async findRanks(db, query, limit) {
    const isMatch = sql`terms @@ ${toTsquery(query)}::tsquery`;
    const scanned = await sql<{ rank: number }>`select rank from (
        select * from "searchDocuments" order by rank limit ${limit * SCANNED_DOCUMENTS_PER_MATCH}
      ) as "bestKnown" where ${isMatch} order by rank limit ${limit}`.execute(db);
    if (scanned.rows.length === limit) return scanned.rows.map((row) => row.rank);

    const indexed = await sql<{ rank: number }>`with matches as materialized (
        select rank from "searchDocuments" where ${isMatch}
      ) select rank from matches order by rank limit ${limit}`.execute(db);
    return indexed.rows.map((row) => row.rank);
  },

  async filterKnownWords(db, words) {
    const { rows } = await sql<{ word: string }>`select word from "searchWords"
      where word = any(${words}::text[])`.execute(db);
    return rows.map((row) => row.word);
  },

  async runMaintenanceStep(db) {
    await sql`select gin_clean_pending_list('"searchDocumentsByTerm"')`.execute(db);
    await sql`analyze "searchDocuments", "searchWords"`.execute(db);
    return false;
  },
};
