export interface JobTables {
  jobSchedule: { name: string; nextRunAt: number };
}
