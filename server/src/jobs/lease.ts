import { MINUTE_MS } from '@reading-habit/core/dates';
import type { Updateable } from 'kysely';
import type { Context } from '../context';
import { createId } from '../db/ids';
import type { Transaction } from '../transaction';
import type { Job } from './job';
import type { JobTables } from './tables';

const RENEWALS_PER_LEASE = 4;

interface LeaseOptions {
  /** How long the lease stays valid without a renewal, such as after a crash. */
  durationMs: number;
  /** Claims the job even if it is not due. */
  ignoresSchedule: boolean;
}

interface Lease extends LeaseOptions {
  id: string;
  job: Job;
}

/** One atomic statement, so only one process gets true. An interrupted run is due again at once. */
async function claimLease({ db, now }: Transaction, lease: Lease): Promise<boolean> {
  const fields = {
    // Counted from the start of the minute, or a check would come just too early and skip the job.
    nextRunAt: now - (now % MINUTE_MS) + lease.job.intervalMs,
    leaseId: lease.id,
    leaseExpiresAt: now + lease.durationMs,
  };
  const maxNextRunAt = lease.ignoresSchedule ? Number.MAX_SAFE_INTEGER : now;
  const claimedRow = await db
    .insertInto('jobSchedule')
    .values({ name: lease.job.name, ...fields })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet(fields)
        .where((eb) =>
          eb.or([
            eb('jobSchedule.leaseId', 'is', null).and('jobSchedule.nextRunAt', '<=', maxNextRunAt),
            eb('jobSchedule.leaseExpiresAt', '<=', now),
          ]),
        ),
    )
    .returning('name')
    .executeTakeFirst();
  return claimedRow !== undefined;
}

/** Does nothing once the lease has passed to another run. */
async function updateLease(
  { db }: Transaction,
  lease: Lease,
  fields: Updateable<JobTables['jobSchedule']>,
): Promise<void> {
  await db.updateTable('jobSchedule').set(fields).where('leaseId', '=', lease.id).execute();
}

/** Runs `job` while no other process can. Returns false if it is not due or already running. */
export async function runWithLease(
  context: Context,
  job: Job,
  options: LeaseOptions,
): Promise<boolean> {
  const lease: Lease = { ...options, id: createId(), job };
  if (!(await context.transaction((tx) => claimLease(tx, lease)))) return false;

  const renewLease = (tx: Transaction): Promise<void> =>
    updateLease(tx, lease, { leaseExpiresAt: tx.now + lease.durationMs });
  const renewalInterval = setInterval(
    () => context.backgroundTasks.start('renewLease', () => context.transaction(renewLease)),
    lease.durationMs / RENEWALS_PER_LEASE,
  );
  try {
    await job.run(context);
  } finally {
    clearInterval(renewalInterval);
    // Shutdown ends a job early. An expired lease makes the next check run it again.
    const isInterrupted = context.backgroundTasks.shutdownSignal.aborted;
    const fields = isInterrupted ? { leaseExpiresAt: 0 } : { leaseId: null, leaseExpiresAt: null };
    await context.transaction((tx) => updateLease(tx, lease, fields));
  }
  return true;
}
