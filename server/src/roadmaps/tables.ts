export interface RoadmapTables {
  roadmaps: {
    id: string;
    userId: string;
    /** Chosen by the client, so that a retried request creates no second roadmap. */
    idempotencyKey: string | null;
    title: string;
    sourceBookId: string | null;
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
  };
}

export type RoadmapRow = RoadmapTables['roadmaps'];
export type RoadmapStepRow = RoadmapTables['roadmapSteps'];
