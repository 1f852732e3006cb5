import { CompiledQuery } from 'kysely';
import type { Db } from '../db/database';
import type { BusMessage } from './bus';

/** NOTIFY rejects a payload of 8,000 bytes. The rest is left for the header. */
const MAX_CHUNK_LENGTH = 7900;

export const LISTEN_SQL = 'listen live_bus';

/** One transaction's notifications arrive together and in order, so batches never interleave. */
export const NOTIFY_SQL = "select pg_notify('live_bus', payload) from unnest($1::text[]) payload";

/**
 * Returns payloads of the form `<senderId> <remainingCount> <chunk>`. Base64 can be split at any
 * index, and `remainingCount` keeps PostgreSQL from dropping equal chunks as duplicates.
 */
export function encodeBatch(senderId: string, messages: BusMessage[]): string[] {
  const text = Buffer.from(JSON.stringify(messages)).toString('base64');
  const chunkCount = Math.ceil(text.length / MAX_CHUNK_LENGTH);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = text.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH);
    return `${senderId} ${chunkCount - index - 1} ${chunk}`;
  });
}

/** The decoder returns a batch's messages at its last payload, and none before. */
export function createBatchDecoder(ignoredSenderId: string): (payload: string) => BusMessage[] {
  const chunks: string[] = [];
  return (payload) => {
    const [senderId, remainingCount, chunk = ''] = payload.split(' ');
    if (senderId === ignoredSenderId) return [];
    chunks.push(chunk);
    if (remainingCount !== '0') return [];
    return JSON.parse(Buffer.from(chunks.splice(0).join(''), 'base64').toString()) as BusMessage[];
  };
}

/** Sends `message` to every process, this one included, atomically with the transaction of `db`. */
export async function notifyOnCommit(db: Db, message: BusMessage): Promise<void> {
  await db.executeQuery(CompiledQuery.raw(NOTIFY_SQL, [encodeBatch('transaction', [message])]));
}
