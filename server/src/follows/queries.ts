import type { Relation } from '@reading-habit/core/follows/contract';
import type { Page, PageInput } from '@reading-habit/core/paging';
import type { ReaderSummary } from '@reading-habit/core/readers/contract';
import type { AliasableExpression, SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import type { Schema } from '../db/schema';
import {
  READER_SUMMARY_COLUMNS,
  toReaderSummary,
  type ReaderSummaryRow,
} from '../readers/summaries';
import { isProfileVisibleTo, type ViewerParams } from '../visibility/readers';

export interface FollowKey {
  userId: string;
  followeeId: string;
}

type RelationParams = ViewerParams & { userId: string };
type RelatedReaderRow = ReaderSummaryRow & { createdAt: number };

/** The columns that hold a list's owner and its members. */
const RELATION_COLUMNS = {
  followers: { owner: 'follows.followeeId', member: 'follows.userId' },
  following: { owner: 'follows.userId', member: 'follows.followeeId' },
  friends: { owner: 'follows.userId', member: 'follows.followeeId' },
} as const;

function selectVisibleFollows(
  db: Db,
  relation: Relation,
  params: RelationParams,
): SelectQueryBuilder<Schema, 'follows', object> {
  const { owner, member } = RELATION_COLUMNS[relation];
  const query = db
    .selectFrom('follows')
    .where(owner, '=', params.userId)
    .where(isProfileVisibleTo(member, params));
  return relation === 'friends' ? query.where('isMutual', '=', 1) : query;
}

/** A scalar subquery. */
export function selectRelatedReaderCount(
  db: Db,
  relation: Relation,
  params: RelationParams,
): AliasableExpression<number> {
  return selectVisibleFollows(db, relation, params)
    .select((eb) => eb.fn.countAll<number>().as('readerCount'))
    .$asScalar();
}

function prepareRelatedReaderPage(
  relation: Relation,
): (db: Db, params: RelationParams & PageParams) => Promise<RelatedReaderRow[]> {
  const { member } = RELATION_COLUMNS[relation];
  return prepareQuery((db, params) =>
    selectVisibleFollows(db, relation, params)
      .leftJoin('users', 'users.id', member)
      .select((eb) => eb.ref(member).as('id'))
      .select(['follows.createdAt', ...READER_SUMMARY_COLUMNS])
      .$call(limitToPage('follows.createdAt', member, params)),
  );
}

const RELATED_READER_QUERIES = {
  followers: prepareRelatedReaderPage('followers'),
  following: prepareRelatedReaderPage('following'),
  friends: prepareRelatedReaderPage('friends'),
};

const selectFollowees = prepareQuery((db, params: { userId: string }) =>
  db.selectFrom('follows').select('followeeId').where('userId', '=', params.userId),
);

export async function listRelatedReaders(
  db: Db,
  { relation, ...params }: RelationParams & { relation: Relation },
  pageInput: PageInput,
): Promise<Page<ReaderSummary>> {
  const selectPage = RELATED_READER_QUERIES[relation];
  const rows = await selectPage(db, { ...params, ...toPageParams(pageInput) });
  return toPage(rows, pageInput, toReaderSummary);
}

export async function listFollowedIds(db: Db, userId: string): Promise<string[]> {
  const rows = await selectFollowees(db, { userId });
  return rows.map(({ followeeId }) => followeeId);
}
