import type { Snapshot } from '@reading-habit/core/moderation/contract';
import type { ContentKind } from '@reading-habit/core/moderation/rules';
import type { Db } from '../../db/database';
import type { Transaction } from '../../transaction';

export interface TargetContent {
  authorId: string | null;
  /** Defaults to the target type. */
  kind?: ContentKind;
  /** What the target is about. It can be another reader's text, so reports keep no copy. */
  context: string | null;
  snapshot: Snapshot;
}

/** All that moderation knows about one type of reportable content. */
export interface TargetAdapter {
  /** Ignores visibility. Returns undefined for an unknown or deleted target. */
  findContent(db: Db, targetId: string): Promise<TargetContent | undefined>;
  isVisible(db: Db, targetId: string, viewerId: string): Promise<boolean>;
  listByAuthor(db: Db, userId: string): Promise<{ id: string }[]>;
  /** Idempotent, and safe on a deleted target. It also corrects counts and publishes the change. */
  setHidden(tx: Transaction, targetId: string, isHidden: boolean): Promise<void>;
}
