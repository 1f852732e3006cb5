import type {
  DecisionAction,
  ReportStatus,
  ReportTargetType,
} from '@reading-habit/core/moderation/rules';
import type { Generated, Selectable } from 'kysely';

export interface ModerationTables {
  /** One row for each target that was ever reported. It outlives the target, but not its author. */
  reportedItems: {
    id: string;
    targetType: ReportTargetType;
    targetId: string;
    /** The author. Null for anonymised content. */
    userId: string | null;
    status: ReportStatus;
    /** 1 while reports or a decision keep the target hidden. A suspension does not change it. */
    isHidden: Generated<0 | 1>;
    /** When the item last entered the queue. */
    createdAt: number;
  };
  reports: {
    id: string;
    itemId: string;
    /** The reporter, who has at most one open report on an item. */
    userId: string;
    status: ReportStatus;
    createdAt: number;
    reason: string;
    /** JSON of the `Snapshot` taken with the report, which no edit or deletion changes. */
    snapshot: string;
  };
  /** The photos in open reports' snapshots. The clean-up job skips them. */
  reportedPhotos: {
    itemId: string;
    photoId: string;
  };
  /** Append-only. */
  decisions: {
    id: string;
    action: DecisionAction;
    /** Null once the moderator's account is erased. */
    moderatorId: string | null;
    /** The item's author, or the suspended reader. */
    userId: string | null;
    itemId: string | null;
    createdAt: number;
    detail: string;
  };
}

export type ReportedItemRow = Selectable<ModerationTables['reportedItems']>;
export type DecisionRow = Selectable<ModerationTables['decisions']>;
