import type { Generated, Selectable } from 'kysely';

export interface RoadmapTables {
  roadmaps: {
    id: string;
    userId: string;
    /** Chosen by the client, so that a retried request creates no second roadmap. */
    idempotencyKey: string | null;
    title: string;
    sourceBookId: string | null;
    /** Null while the roadmap is private. */
    publishedAt: number | null;
    hidden: Generated<0 | 1>;
    companionCount: Generated<number>;
    createdAt: number;
    updatedAt: number;
  };
  roadmapSteps: {
    roadmapId: string;
    bookId: string;
    /** Ascending in reading order. Deleting a private book leaves a gap. */
    position: number;
    reason: string | null;
    isRelated: 0 | 1;
    /** When the book entered the roadmap. Reordering keeps it. */
    addedAt: Generated<number>;
    /** Copied from the roadmap, so that one index lists a book's published roadmaps. */
    publishedAt: number | null;
  };
}

export type RoadmapRow = Selectable<RoadmapTables['roadmaps']>;
export type RoadmapStepRow = Selectable<RoadmapTables['roadmapSteps']>;
