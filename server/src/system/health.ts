import { randomBytes } from 'node:crypto';
import { ApiError } from '@reading-habit/core/errors';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Transaction } from '../transaction';

/** More than a typical transaction writes, so that a few free blocks do not count as recovery. */
const PROBE_BYTES = 256 * 1024;

async function writeProbe({ db }: Transaction): Promise<void> {
  await db.deleteFrom('diskProbe').execute();
  await db
    .insertInto('diskProbe')
    .values({ padding: randomBytes(PROBE_BYTES / 2).toString('hex') })
    .execute();
}

/** Throws unless this process can read, write and receive live events. */
export async function checkHealth(context: Context): Promise<void> {
  if (!context.liveBus.isConnected) {
    throw new ApiError('database_unavailable', 'The live bus has no connection to the database');
  }
  await sql`select 1`.execute(context.db);
  if (context.hasDiskFailed) {
    await context.transaction(writeProbe);
    context.hasDiskFailed = false;
  }
}
