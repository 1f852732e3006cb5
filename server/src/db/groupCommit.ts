import { setImmediate } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import type { Db } from './database';

interface QueuedTransaction {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs the transactions queued during one event-loop turn inside one SQLite transaction, so that
 * they share an fsync. Each has its own savepoint, and none resolves before the commit.
 */
export class GroupCommitQueue {
  private queued: QueuedTransaction[] = [];
  private drainPromise: Promise<void> | null = null;

  constructor(
    private readonly connection: Sqlite.Database,
    private readonly db: Db,
  ) {}

  enqueue<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.queued.push({ work, resolve, reject });
      this.drainPromise ??= this.drainQueue();
    });
  }

  async waitUntilIdle(): Promise<void> {
    await this.drainPromise;
  }

  private async drainQueue(): Promise<void> {
    while (this.queued.length > 0) {
      await setImmediate();
      const batch = this.queued.splice(0);
      try {
        await this.commitBatch(batch);
      } catch (error) {
        for (const transaction of batch) transaction.reject(error);
      }
    }
    this.drainPromise = null;
  }

  private async commitBatch(batch: QueuedTransaction[]): Promise<void> {
    const results = new Map<QueuedTransaction, unknown>();
    // A deferred BEGIN fails with SQLITE_BUSY when another process writes first.
    this.connection.exec('BEGIN IMMEDIATE');
    try {
      for (const transaction of batch) {
        this.connection.exec('SAVEPOINT work');
        try {
          results.set(transaction, await transaction.work(this.db));
        } catch (error) {
          // After errors such as SQLITE_FULL, SQLite has rolled back the whole batch.
          if (!this.connection.inTransaction) throw error;
          this.connection.exec('ROLLBACK TO work');
          transaction.reject(error);
        }
        this.connection.exec('RELEASE work');
      }
      this.connection.exec('COMMIT');
    } finally {
      if (this.connection.inTransaction) this.connection.exec('ROLLBACK');
    }
    for (const [transaction, result] of results) transaction.resolve(result);
  }
}
