import type { LiveEvent, Topic } from '@reading-habit/core/live/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Schema } from '../db/schema';
import type { Transaction } from '../transaction';
import {
  isAuthorVisibleTo,
  isReaderVisibleTo,
  listBlockedUserIds,
  type ViewerParams,
} from './readers';

// The one rule for who may see what a reader wrote. Hidden content reaches its author alone, a
// suspended reader's reaches nobody, and none crosses a block in either direction.
// Reads apply it with `isVisibleTo`, counts with `isPublic` and `selectVisibleCount`, and live events
// with `publishContentEvent`.
//
// A visible thought can also be locked: the viewer learns that it exists, but gets neither its text
// nor its replies. Reads apply that with `isUnlockedFor`, and no live event carries either.

export { isUnlockedFor } from './progress';
export type { ViewerParams };

/** The columns that every table of reader-written content has. */
interface Content {
  /** The author. Null once the content is anonymised. */
  userId: string | null;
  hidden: 0 | 1;
  /** Set on a thought, which is locked for the readers who have not reached it. */
  percent?: number | null;
}

type ContentTableName = {
  [Name in keyof Schema]: Selectable<Schema[Name]> extends Content ? Name : never;
}[keyof Schema];

/** These are hidden once their author requests deletion. Other content stays, as "deleted reader". */
const TABLES_ERASED_WITH_AUTHOR: ContentTableName[] = ['reviews', 'roadmaps'];

/**
 * A SQL predicate. It binds `viewerId` without inspecting it, so it works in `prepareQuery`.
 * A query that has joined the author passes `users.id`, which saves a lookup per row.
 */
export function isVisibleTo(
  tableName: ContentTableName,
  params: ViewerParams,
  authorIdColumn = `${tableName}.userId`,
): RawBuilder<boolean> {
  const isAuthorVisible = TABLES_ERASED_WITH_AUTHOR.includes(tableName)
    ? isReaderVisibleTo(authorIdColumn, params)
    : isAuthorVisibleTo(authorIdColumn, params);
  const hidden = sql.ref(`${tableName}.hidden`);
  const isOwn = sql`${sql.ref(authorIdColumn)} = ${params.viewerId}`;
  return sql<boolean>`((${hidden} = 0 or ${isOwn}) and ${isAuthorVisible})`;
}

/**
 * True when `content` belongs in the stored counts and averages. A suspension hides each of the
 * reader's items, so `hidden` decides alone.
 */
export function isPublic(content: Content): boolean {
  return content.hidden === 0;
}

/** The events whose types admit no text. */
const LOCKED_EVENT_TYPES: LiveEvent['type'][] = ['thought.added', 'thought.removed'];

/** One payload reaches every subscriber, so it must suit one for whom the thought is locked. */
function redactLockedEvent(items: Content[], event: LiveEvent): LiveEvent {
  const hasThought = items.some(({ percent }) => typeof percent === 'number');
  return hasThought && !LOCKED_EVENT_TYPES.includes(event.type) ? { type: 'post.changed' } : event;
}

/**
 * Publishes `event` on `topic` to the subscribers who may see `content`.
 * For a comment, pass its post too.
 * For a removal, pass the content as it was before the change.
 */
export async function publishContentEvent(
  tx: Transaction,
  content: Content | Content[],
  topic: Topic,
  event: LiveEvent,
): Promise<void> {
  const items = [content].flat();
  if (!items.every(isPublic)) return;
  const blockedUserIds: string[][] = [];
  for (const { userId } of items) {
    if (userId) blockedUserIds.push(await listBlockedUserIds(tx.db, userId));
  }
  tx.publish(topic, redactLockedEvent(items, event), blockedUserIds.flat());
}
