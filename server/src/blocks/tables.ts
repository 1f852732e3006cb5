export interface BlockTables {
  /** `userId` blocked `blockedUserId`. One row applies in both directions. */
  blocks: {
    userId: string;
    blockedUserId: string;
    createdAt: number;
  };
}
