import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Client } from 'pg';
import type { Logger } from 'pino';
import { createLocalBus, type BusMessage, type LiveBus } from './bus';
import { createBatchDecoder, encodeBatch, LISTEN_SQL, NOTIFY_SQL } from './notifyPayloads';

const CHECK_INTERVAL_MS = 1000;
/** Under load, many commits then share one NOTIFY. A message after a quiet period is not delayed. */
const MIN_BATCH_INTERVAL_MS = 10;

/**
 * Joins the processes that share a PostgreSQL database, over one LISTEN/NOTIFY connection each.
 * Every process receives a sender's messages in order, or a reset in place of lost ones.
 */
export class PostgresBus implements LiveBus {
  private readonly senderId = randomUUID();
  private readonly localBus = createLocalBus();
  private client: Client | null = null;
  private queuedMessages: BusMessage[] = [];
  private hasDroppedMessages = false;
  private drainPromise: Promise<void> | null = null;
  private checkPromise: Promise<void> | null = null;
  private checkInterval?: NodeJS.Timeout;

  private constructor(
    private readonly databaseUrl: string,
    private readonly timeoutMs: number,
    private readonly logger: Logger,
  ) {}

  static async open(databaseUrl: string, timeoutMs: number, logger: Logger): Promise<PostgresBus> {
    const bus = new PostgresBus(databaseUrl, timeoutMs, logger);
    await bus.connect();
    bus.checkInterval = setInterval(() => {
      bus.checkPromise ??= bus.checkConnection().finally(() => (bus.checkPromise = null));
    }, CHECK_INTERVAL_MS);
    return bus;
  }

  get isConnected(): boolean {
    return this.client !== null;
  }

  send(message: BusMessage): void {
    this.enqueueMessage(message);
    this.localBus.send(message);
  }

  addListener(listener: (message: BusMessage) => void): void {
    this.localBus.addListener(listener);
  }

  async close(): Promise<void> {
    clearInterval(this.checkInterval);
    await this.checkPromise;
    await this.drainPromise;
    await this.client?.end();
  }

  private async connect(): Promise<void> {
    const { Client } = await import('pg');
    const client = new Client({
      connectionString: this.databaseUrl,
      fallback_application_name: 'live_bus',
      connectionTimeoutMillis: this.timeoutMs,
      query_timeout: this.timeoutMs,
    });
    const decodePayload = createBatchDecoder(this.senderId);
    client.on('error', (error) => this.discardClient(client, error));
    client.on('notification', ({ payload = '' }) => {
      try {
        for (const message of decodePayload(payload)) this.localBus.send(message);
      } catch (error) {
        this.discardClient(client, error);
      }
    });
    try {
      await client.connect();
      await client.query(LISTEN_SQL);
    } catch (error) {
      this.discardClient(client, error);
      throw error;
    }
    this.client = client;
  }

  private discardClient(client: Client, error: unknown): void {
    void client.end();
    if (this.client !== client) return;
    this.client = null;
    this.logger.warn({ err: error }, 'Live bus disconnected');
    this.localBus.send({ kind: 'reset' });
  }

  /** An idle LISTEN connection does not detect a network failure, so it is probed. */
  private async checkConnection(): Promise<void> {
    if (!this.client) await this.reconnect();
    else if (!this.drainPromise) await this.tryQuery('select 1');
  }

  private async reconnect(): Promise<void> {
    try {
      await this.connect();
    } catch (error) {
      this.logger.debug({ err: error }, 'Live bus failed to reconnect');
      return;
    }
    this.logger.info('Live bus reconnected');
    if (this.hasDroppedMessages) this.enqueueMessage({ kind: 'reset' });
    this.hasDroppedMessages = false;
  }

  /** Returns false when there is no connection, or the query fails and so ends it. */
  private async tryQuery(sql: string, parameters?: unknown[]): Promise<boolean> {
    const { client } = this;
    if (!client) return false;
    try {
      await client.query(sql, parameters);
      return true;
    } catch (error) {
      this.discardClient(client, error);
      return false;
    }
  }

  private enqueueMessage(message: BusMessage): void {
    this.queuedMessages.push(message);
    this.drainPromise ??= this.drainQueue();
  }

  /** Sends one batch at a time. It holds all that was queued since the previous one. */
  private async drainQueue(): Promise<void> {
    while (this.queuedMessages.length > 0) {
      await setImmediate();
      // A client runs one query at a time.
      await this.checkPromise;
      const payloads = encodeBatch(this.senderId, this.queuedMessages.splice(0));
      if (!(await this.tryQuery(NOTIFY_SQL, [payloads]))) this.hasDroppedMessages = true;
      await setTimeout(MIN_BATCH_INTERVAL_MS);
    }
    this.drainPromise = null;
  }
}
