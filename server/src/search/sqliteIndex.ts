import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { expandPrefixes } from './prefixes';
import type { IndexQuery, SearchIndex, Term } from './searchIndex';

const PAGES_PER_MERGE_STEP = 500;
/** The largest value in the table's `prefix` option. */
const MAX_INDEXED_PREFIX_LENGTH = 5;

function toMatchExpression(query: IndexQuery): string {
  const formatTerm = ({ text, isPrefix }: Term): string => `"${text}"${isPrefix ? '*' : ''}`;
  return query.map((clause) => `(${clause.map(formatTerm).join(' OR ')})`).join(' AND ');
}

/** Binds a list as one parameter, so that one prepared statement serves every length. */
function toTable(values: unknown[]): RawBuilder<unknown> {
  return sql`json_each(${JSON.stringify(values)})`;
}

async function countChanges(db: Db): Promise<number> {
  const { count } = await db
    .selectNoFrom(sql<number>`total_changes()`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** An FTS5 table whose rowid is the rank, so that a query stops at its first `limit` matches. */
export const sqliteIndex: SearchIndex = {
  async addDocuments(db, documents) {
    // FTS5 starts a new segment whenever a rowid is lower than the previous one.
    const rows = documents
      .toSorted((first, second) => first.rank - second.rank)
      .map(({ rank, words, facets }) => [rank, [...words, ...facets].join(' ')]);
    await sql`insert into "searchDocuments" (rowid, terms)
      select value ->> 0, value ->> 1 from ${toTable(rows)}`.execute(db);

    const words = [...new Set(documents.flatMap((document) => document.words))];
    await sql`insert or ignore into "searchWords" select value from ${toTable(words)}`.execute(db);
  },

  async removeDocuments(db, ranks) {
    await sql`delete from "searchDocuments"
      where rowid in (select value from ${toTable(ranks)})`.execute(db);
  },

  async findRanks(db, query, limit) {
    const expandedQuery = await expandPrefixes(db, query, MAX_INDEXED_PREFIX_LENGTH);
    const { rows } = await sql<{ rowid: number }>`select rowid from "searchDocuments"
      where "searchDocuments" match ${toMatchExpression(expandedQuery)}
      order by rowid limit ${limit}`.execute(db);
    return rows.map((row) => row.rowid);
  },

  async filterKnownWords(db, words) {
    const { rows } = await sql<{ word: string }>`select word
      from ${toTable(words)} cross join "searchWords" on word = value`.execute(db);
    return rows.map((row) => row.word);
  },

  // The incremental form of 'optimize': https://sqlite.org/fts5.html#the_merge_command
  async runMaintenanceStep(db) {
    const initialChangeCount = await countChanges(db);
    await sql`insert into "searchDocuments" ("searchDocuments", rank)
      values ('merge', ${sql.lit(-PAGES_PER_MERGE_STEP)})`.execute(db);
    return (await countChanges(db)) - initialChangeCount >= 2;
  },
};
