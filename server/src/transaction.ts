import type { LiveEvent, Topic } from '@reading-habit/core/live/contract';
import type { Context } from './context';
import type { Database, Db } from './db/database';
import { isDeadlock } from './db/errors';
import { isDiskError } from './outages';

const MAX_ATTEMPTS = 3;

/**
 * All that code inside a transaction may use. It must await nothing but its own queries, because
 * on SQLite every other writer waits for it. Outside I/O belongs in `afterCommit`.
 */
export interface Transaction {
  db: Db;
  /** The clock's time when the transaction began. */
  now: number;
  /** Sends `event` to the topic's subscribers, except `excludedUserIds`, after the commit. */
  publish(topic: Topic, event: LiveEvent, excludedUserIds?: string[]): void;
  /** Starts `sideEffect` after the commit. Its failure is logged and never fails the request. */
  afterCommit(sideEffect: SideEffect): void;
}

type SideEffect = (context: Context) => void | Promise<void>;

async function attemptTransaction<Result>(
  context: Context,
  database: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const sideEffects: SideEffect[] = [];
  const afterCommit: Transaction['afterCommit'] = (sideEffect) => sideEffects.push(sideEffect);
  const publish: Transaction['publish'] = (topic, event, excludedUserIds = []) =>
    afterCommit(({ liveBus }) => liveBus.send({ kind: 'event', topic, event, excludedUserIds }));

  const result = await database
    .runTransaction((db) => work({ db, now: context.clock.now(), publish, afterCommit }))
    .catch((error: unknown) => {
      if (isDiskError(error)) context.hasDiskFailed = true;
      throw error;
    });
  for (const sideEffect of sideEffects) {
    context.backgroundTasks.start('afterCommit', () => sideEffect(context));
  }
  return result;
}

/** PostgreSQL resolves a deadlock by rolling one transaction back. Its `work` then runs again. */
export async function runTransaction<Result>(
  context: Context,
  database: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await attemptTransaction(context, database, work);
    } catch (error) {
      if (!isDeadlock(error) || attemptNumber === MAX_ATTEMPTS) throw error;
    }
  }
}
