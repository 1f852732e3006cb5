export interface JobTables {
  jobSchedule: {
    name: string;
    nextRunAt: number;
    /** Identifies the run in progress. Both lease columns are null between runs. */
    leaseId: string | null;
    leaseExpiresAt: number | null;
  };
}
