import type { LiveEvent, Topic } from '@reading-habit/core/live/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Schema } from '../db/schema';
import type { Transaction } from '../transaction';

// The one rule for who may see what a reader wrote: hidden content reaches its author alone.
// Reads apply it with `isVisibleTo`, counts with `isPublic`, and live events with `publishContentEvent`.

/** The columns that every table of reader-written content has. */
export interface Content {
  /** The author. Null once the content is anonymised. */
  userId: string | null;
  hidden: 0 | 1;
}

export type ContentTableName = {
  [Name in keyof Schema]: Selectable<Schema[Name]> extends Content ? Name : never;
}[keyof Schema];

export interface ViewerParams {
  /** Null for a guest. */
  viewerId: string | null;
}

/** A SQL predicate. It binds `viewerId` without inspecting it, so it works in `prepareQuery`. */
export function isVisibleTo(
  tableName: ContentTableName,
  params: ViewerParams,
): RawBuilder<boolean> {
  const hidden = sql.ref(`${tableName}.hidden`);
  const authorId = sql.ref(`${tableName}.userId`);
  return sql<boolean>`(${hidden} = 0 or ${authorId} = ${params.viewerId})`;
}

/** True when `content` belongs in the counts and averages that all viewers share. */
export function isPublic(content: Content): boolean {
  return content.hidden === 0;
}

/**
 * Publishes `event` on `topic` unless it would reveal `content`.
 * For a removal, pass the content as it was before the change.
 */
export function publishContentEvent(
  tx: Transaction,
  content: Content,
  topic: Topic,
  event: LiveEvent,
): void {
  if (isPublic(content)) tx.publish(topic, event);
}
