import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';

// Which readers a viewer may see. Each SQL predicate takes a column that holds a user id, and binds
// `viewerId` without inspecting it, so it works in `prepareQuery`. A query that has joined the
// reader's row passes `users.id`, which saves a lookup per row.

export interface ViewerParams {
  /** Null for a guest. */
  viewerId: string | null;
}

/** A subquery of the readers whom the viewer blocked, and those who blocked the viewer. */
export function selectBlockedUserIds(
  viewerId: ViewerParams['viewerId'] | Expression<string>,
): RawBuilder<string> {
  return sql<string>`(
    select "blockedUserId" from "blocks" where "blocks"."userId" = ${viewerId}
    union all select "userId" from "blocks" where "blocks"."blockedUserId" = ${viewerId}
  )`;
}

/**
 * `selectBlockedUserIds` for a filter, with `viewerId` opaque to the planner. Most readers have no
 * block, and PostgreSQL plans again on every run while the actual id gives a lower estimate.
 */
export function selectBlockFilterIds({ viewerId }: ViewerParams): RawBuilder<string> {
  return selectBlockedUserIds(sql<string>`(select ${viewerId})`);
}

/** True when neither reader blocked the other, and for a null user id. */
export function isUnblocked(userIdColumn: string, params: ViewerParams): RawBuilder<boolean> {
  const userId = sql.ref(userIdColumn);
  return sql<boolean>`(${userId} is null or ${userId} not in ${selectBlockFilterIds(params)})`;
}

const IS_SUSPENDED = sql`"users"."suspendedAt" is not null`;
const IS_INACTIVE = sql`${IS_SUSPENDED} or "users"."deletionRequestedAt" is not null`;

/** True unless a block applies, or the user's row in `users` matches `exclusion`. */
function isVisibleUnless(
  exclusion: RawBuilder<unknown>,
  userIdColumn: string,
  params: ViewerParams,
): RawBuilder<boolean> {
  const isUserUnblocked = isUnblocked(userIdColumn, params);
  if (userIdColumn === 'users.id') return sql`(${isUserUnblocked} and (${exclusion}) is not true)`;

  // A scalar subquery is always one primary key lookup, whereas a planner may turn NOT EXISTS into
  // an anti-join that scans all users. With IS NULL in place of IS DISTINCT FROM, PostgreSQL expects
  // 0.5% of rows to pass, and sorts a whole list instead of reading one page from its index.
  return sql`(${isUserUnblocked} and (
    select 1 from "users" where "users"."id" = ${sql.ref(userIdColumn)} and (${exclusion})
  ) is distinct from 1)`;
}

/** Excludes blocked and suspended readers. A deleted reader passes, and is shown anonymised. */
export function isAuthorVisibleTo(userIdColumn: string, params: ViewerParams): RawBuilder<boolean> {
  return isVisibleUnless(IS_SUSPENDED, userIdColumn, params);
}

/** Excludes blocked, suspended and deleted readers. For follows and notifications. */
export function isReaderVisibleTo(userIdColumn: string, params: ViewerParams): RawBuilder<boolean> {
  return isVisibleUnless(IS_INACTIVE, userIdColumn, params);
}

/** Also excludes a hidden profile, except for its owner. For profiles and lists of readers. */
export function isProfileVisibleTo(
  userIdColumn: string,
  params: ViewerParams,
): RawBuilder<boolean> {
  const isOther = sql`"users"."id" is distinct from ${params.viewerId}`;
  const isHidden = sql`"users"."profileHidden" = 1 and ${isOther}`;
  return isVisibleUnless(sql`${IS_INACTIVE} or (${isHidden})`, userIdColumn, params);
}

const selectVisibleUser = prepareQuery((db, params: ViewerParams & { userId: string }) =>
  db
    .selectFrom('users')
    .select('id')
    .where('id', '=', params.userId)
    .where(isReaderVisibleTo('users.id', params)),
);

const selectBlockedUsers = prepareQuery((db, params: ViewerParams) =>
  db.selectFrom('users').select('id').where('id', 'in', selectBlockedUserIds(params.viewerId)),
);

/** `isReaderVisibleTo` for one pair of readers. False for an unknown `userId`. */
export async function canSeeReader(
  db: Db,
  params: ViewerParams & { userId: string },
): Promise<boolean> {
  const rows = await selectVisibleUser(db, params);
  return rows.length > 0;
}

/** Returns the readers whom `userId` blocked, and those who blocked `userId`. */
export async function listBlockedUserIds(db: Db, userId: string): Promise<string[]> {
  const rows = await selectBlockedUsers(db, { viewerId: userId });
  return rows.map(({ id }) => id);
}
