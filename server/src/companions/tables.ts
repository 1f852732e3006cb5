export interface CompanionTables {
  /** Every write first locks the roadmap's row, which holds `companionCount`. */
  companions: { roadmapId: string; userId: string; createdAt: number };
}
