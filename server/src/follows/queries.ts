import type { Relation } from '@reading-habit/core/follows/contract';
import type { Page, PageInput } from '@reading-habit/core/paging';
import type { ReaderSummary } from '@reading-habit/core/readers/contract';
import type { AliasableExpression, SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams } from '../db/paging';
import type { Schema } from '../db/schema';
import { READER_SUMMARY_COLUMNS, toReaderSummary } from '../readers/summaries';
import { isProfileVisibleTo, type ViewerParams } from '../visibility/readers';

export interface FollowKey {
  userId: string;
  followeeId: string;
}

type RelationParams = ViewerParams & { userId: string; relation: Relation };

/** The columns that hold a list's owner and its members. */
const RELATION_COLUMNS = {
  followers: { owner: 'follows.followeeId', member: 'follows.userId' },
  following: { owner: 'follows.userId', member: 'follows.followeeId' },
  friends: { owner: 'follows.userId', member: 'follows.followeeId' },
} as const;

function selectVisibleFollows(
  db: Db,
  params: RelationParams,
): SelectQueryBuilder<Schema, 'follows', object> {
  const { owner, member } = RELATION_COLUMNS[params.relation];
  const query = db
    .selectFrom('follows')
    .where(owner, '=', params.userId)
    .where(isProfileVisibleTo(member, params));
  return params.relation === 'friends' ? query.where('isMutual', '=', 1) : query;
}

/** A scalar subquery. It inspects only `relation`, so it works in `prepareQuery`. */
export function selectRelatedReaderCount(
  db: Db,
  params: RelationParams,
): AliasableExpression<number> {
  return selectVisibleFollows(db, params)
    .select((eb) => eb.fn.countAll<number>().as('readerCount'))
    .$asScalar();
}

export async function listRelatedReaders(
  db: Db,
  params: RelationParams,
  pageInput: PageInput,
): Promise<Page<ReaderSummary>> {
  const { member } = RELATION_COLUMNS[params.relation];
  const pageParams = toPageParams(pageInput);
  const rows = await selectVisibleFollows(db, params)
    .leftJoin('users', 'users.id', member)
    .select((eb) => eb.ref(member).as('id'))
    .select(['follows.createdAt', ...READER_SUMMARY_COLUMNS])
    .$call(limitToPage('follows.createdAt', member, pageParams))
    .execute();
  return toPage(rows, pageInput, toReaderSummary);
}

export async function listFollowedIds(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('follows')
    .select('followeeId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ followeeId }) => followeeId);
}
