import type { ReaderSummary } from '@reading-habit/core/readers/contract';
import {
  listNicknameTerms,
  MAX_READER_SEARCH_RESULTS,
  toNicknameTerm,
} from '@reading-habit/core/readers/rules';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import type { Transaction } from '../transaction';
import { isProfileVisibleTo, type ViewerParams } from '../visibility/readers';
import { READER_SUMMARY_COLUMNS, toReaderSummary } from './summaries';

const LAST_CODE_POINT = '\u{10FFFF}';

const selectReadersByTerm = prepareQuery(
  (db, params: ViewerParams & { rangeStart: string; rangeEnd: string }) =>
    db
      .selectFrom('nicknameTerms')
      .leftJoin('users', 'users.id', 'nicknameTerms.userId')
      .select(['nicknameTerms.userId as id', ...READER_SUMMARY_COLUMNS])
      .where('term', '>=', params.rangeStart)
      .where('term', '<=', params.rangeEnd)
      .where(isProfileVisibleTo('nicknameTerms.userId', params))
      .orderBy('term')
      .orderBy('nicknameTerms.userId')
      .limit(MAX_READER_SEARCH_RESULTS),
);

export async function indexNickname(
  tx: Transaction,
  userId: string,
  nickname: string,
): Promise<void> {
  const rows = listNicknameTerms(nickname).map((term) => ({ term, userId }));
  await tx.db.deleteFrom('nicknameTerms').where('userId', '=', userId).execute();
  await tx.db.insertInto('nicknameTerms').values(rows).execute();
}

/** Exact matches come first, because a term sorts before every term that extends it. */
export async function searchReaders(
  db: Db,
  query: string,
  viewerId: string,
): Promise<ReaderSummary[]> {
  const prefix = toNicknameTerm(query);
  if (prefix === '') return [];
  const range = { rangeStart: prefix, rangeEnd: prefix + LAST_CODE_POINT };
  const rows = await selectReadersByTerm(db, { viewerId, ...range });
  // A nickname can match through several of its words.
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return [...rowsById.values()].map(toReaderSummary);
}
