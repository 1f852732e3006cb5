import type { Context } from '../context';

/**
 * Periodic work. `run` is idempotent and processes everything outstanding, so a run after downtime
 * catches up. It uses short transactions, so that requests are served in between.
 */
export interface Job {
  name: string;
  intervalMs: number;
  run(context: Context): Promise<void>;
}
