import type { ActivityNotification } from '@reading-habit/core/notifications/contract';
import { createExcerpt, MAX_UNREAD_COUNT } from '@reading-habit/core/notifications/rules';
import type { Page, PageInput } from '@reading-habit/core/paging';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from '../accounts/authors';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import type { Schema } from '../db/schema';
import { isVisibleTo } from '../visibility/filter';
import { isReaderVisibleTo } from '../visibility/readers';

interface RecipientParams {
  viewerId: string;
}

export interface NotificationParams extends RecipientParams {
  notificationId: string;
}

interface JoinedRow extends Selectable<Schema['notifications']>, AuthorRow {
  postId: string | null;
  text: string | null;
}

/** A notification cannot be covered, so it quotes no comment on a thought or on a spoiler. */
const SPOILER_FREE_TEXT = sql<string | null>`
  case when "posts"."percent" is null and "posts"."isSpoiler" = 0 then "comments"."text" end
`.as('text');

/** The base of the list, the count and every push message. */
function selectVisibleNotifications(
  db: Db,
  params: RecipientParams,
): SelectQueryBuilder<Schema, 'notifications', JoinedRow> {
  return db
    .selectFrom('notifications')
    .leftJoin('users', 'users.id', 'notifications.actorId')
    .leftJoin('comments', 'comments.id', 'notifications.commentId')
    .leftJoin('posts', 'posts.id', 'comments.postId')
    .selectAll('notifications')
    .select([...AUTHOR_COLUMNS, 'comments.postId', SPOILER_FREE_TEXT])
    .where('notifications.userId', '=', params.viewerId)
    .where(isReaderVisibleTo('notifications.actorId', params))
    .where((eb) => eb('notifications.commentId', 'is', null).or(isVisibleTo('comments', params)));
}

const selectNotification = prepareQuery((db, params: NotificationParams) =>
  selectVisibleNotifications(db, params).where('notifications.id', '=', params.notificationId),
);

const selectNotificationPage = prepareQuery((db, params: RecipientParams & PageParams) =>
  selectVisibleNotifications(db, params).$call(
    limitToPage('notifications.createdAt', 'notifications.id', params),
  ),
);

const selectUnreadIds = prepareQuery((db, params: RecipientParams) =>
  selectVisibleNotifications(db, params)
    .clearSelect()
    .select('notifications.id')
    .where('notifications.isRead', '=', 0)
    .limit(MAX_UNREAD_COUNT),
);

function toNotification(row: JoinedRow): ActivityNotification {
  return {
    id: row.id,
    type: row.type,
    actor: toAuthor(row),
    postId: row.postId,
    excerpt: row.text && createExcerpt(row.text),
    isRead: row.isRead === 1,
    createdAt: row.createdAt,
  };
}

export async function findVisibleNotification(
  db: Db,
  params: NotificationParams,
): Promise<ActivityNotification | undefined> {
  const [row] = await selectNotification(db, params);
  return row && toNotification(row);
}

export async function listNotifications(
  db: Db,
  viewerId: string,
  input: PageInput,
): Promise<Page<ActivityNotification>> {
  const rows = await selectNotificationPage(db, { viewerId, ...toPageParams(input) });
  return toPage(rows, input, toNotification);
}

export async function countUnreadNotifications(db: Db, viewerId: string): Promise<number> {
  return (await selectUnreadIds(db, { viewerId })).length;
}
