import type { Pool, PoolClient, QueryConfig, QueryResult } from 'pg';
import { coalesceWrites } from './postgresSocket';

/**
 * A PostgreSQL transaction that waits only for the results that it needs. The connection is in
 * pipeline mode, so its statements run in order, and those sent together share a round trip.
 */
export class PipelinedTransaction {
  /** PostgreSQL aborts the transaction at this error, and answers a later COMMIT by rolling back. */
  private firstError?: Error;
  private hasEnded = false;

  private constructor(private readonly client: PoolClient) {}

  /**
   * The connections of `pool` must be read-only by default. Otherwise the writes that are sent
   * together with a BEGIN that fails would each commit.
   */
  static async run<Result>(
    pool: Pool,
    work: (transaction: PipelinedTransaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect();
    const transaction = new PipelinedTransaction(client);
    let rollbackError: Error | undefined;
    try {
      transaction.sendQuery({ text: 'begin read write' });
      const result = await work(transaction);
      await transaction.runQuery({ text: 'commit' });
      return result;
    } catch (error) {
      transaction.hasEnded = true;
      await client.query('rollback').catch((cause: Error) => (rollbackError = cause));
      throw error;
    } finally {
      transaction.hasEnded = true;
      // Given an error, the pool discards the connection.
      client.release(rollbackError);
    }
  }

  /** Throws the transaction's first error, which can be that of an earlier `sendQuery`. */
  async runQuery(query: QueryConfig): Promise<QueryResult> {
    if (this.hasEnded) throw new Error(`The transaction ended before the query: ${query.text}`);
    coalesceWrites(this.client);
    try {
      const result = await this.client.query(query);
      if (!this.firstError) return result;
    } catch (error) {
      this.firstError ??= error as Error;
    }
    throw this.firstError;
  }

  /** Does not wait for the result. The next `runQuery` throws its error. */
  sendQuery(query: QueryConfig): void {
    this.runQuery(query).catch(() => undefined);
  }
}
