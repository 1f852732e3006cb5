import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';

// Which readers a viewer may see. Each SQL predicate takes a column that holds a user id, and binds
// `viewerId` without inspecting it, so it works in `prepareQuery`.

export interface ViewerParams {
  /** Null for a guest. */
  viewerId: string | null;
}

/** A subquery of the readers whom the viewer blocked, and those who blocked the viewer. */
export function selectBlockedUserIds({ viewerId }: ViewerParams): RawBuilder<string> {
  return sql<string>`(
    select "blockedUserId" from "blocks" where "blocks"."userId" = ${viewerId}
    union all select "userId" from "blocks" where "blocks"."blockedUserId" = ${viewerId}
  )`;
}

/** True when neither reader blocked the other, and for a null user id. */
export function isUnblocked(userIdColumn: string, params: ViewerParams): RawBuilder<boolean> {
  const userId = sql.ref(userIdColumn);
  return sql<boolean>`(${userId} is null or ${userId} not in ${selectBlockedUserIds(params)})`;
}

// A scalar subquery is always one primary key lookup, whereas a planner may turn NOT EXISTS into
// an anti-join that scans all users.
function isUserColumnNull(
  userIdColumn: string,
  columnName: 'suspendedAt' | 'deletionRequestedAt',
): RawBuilder<boolean> {
  return sql<boolean>`(
    select ${sql.ref(columnName)} from "users" as "account"
    where "account"."id" = ${sql.ref(userIdColumn)}
  ) is null`;
}

/** Excludes blocked and suspended readers. A deleted reader passes, and is shown anonymised. */
export function isAuthorVisibleTo(userIdColumn: string, params: ViewerParams): RawBuilder<boolean> {
  const isNotSuspended = isUserColumnNull(userIdColumn, 'suspendedAt');
  return sql<boolean>`(${isUnblocked(userIdColumn, params)} and ${isNotSuspended})`;
}

/** Excludes blocked, suspended and deleted readers. For lists of readers and for notifications. */
export function isReaderVisibleTo(userIdColumn: string, params: ViewerParams): RawBuilder<boolean> {
  const isNotDeleted = isUserColumnNull(userIdColumn, 'deletionRequestedAt');
  return sql<boolean>`(${isAuthorVisibleTo(userIdColumn, params)} and ${isNotDeleted})`;
}

const selectVisibleUser = prepareQuery((db, params: ViewerParams & { userId: string }) =>
  db
    .selectFrom('users')
    .select('id')
    .where('id', '=', params.userId)
    .where(isReaderVisibleTo('users.id', params)),
);

const selectBlockedUsers = prepareQuery((db, params: ViewerParams) =>
  db.selectFrom('users').select('id').where('id', 'in', selectBlockedUserIds(params)),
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
