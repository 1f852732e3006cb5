import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { IndexQuery, Term } from './searchIndex';

const MAX_COMPLETIONS = 30;

async function listCompletions(db: Db, prefix: Term): Promise<Term[]> {
  const { rows } = await sql<{ word: string }>`select word from "searchWords"
    where word between ${prefix.text} and ${`${prefix.text}\u{10ffff}`}
    order by word limit ${sql.lit(MAX_COMPLETIONS + 1)}`.execute(db);
  if (rows.length === 0 || rows.length > MAX_COMPLETIONS) return [prefix];
  return rows.map(({ word }) => ({ text: word, isPrefix: false }));
}

/**
 * Replaces each prefix longer than `maxIndexedLength` by the words that complete it, if they are
 * few. Both engines read every match of such a prefix, but can skip through those of a word.
 */
export function expandPrefixes(
  db: Db,
  query: IndexQuery,
  maxIndexedLength: number,
): Promise<IndexQuery> {
  const expandTerm = async (term: Term): Promise<Term[]> =>
    term.isPrefix && [...term.text].length > maxIndexedLength ? listCompletions(db, term) : [term];
  return Promise.all(
    query.map(async (clause) => (await Promise.all(clause.map(expandTerm))).flat()),
  );
}
