import { createHash } from 'node:crypto';
import { MINUTE_MS } from '@reading-habit/core/dates';
import { prepareQuery } from '../db/preparedQuery';
import type { Transaction } from '../transaction';
import { COVER_SOURCE } from './coverUrl';
import type { CoverService } from './settings';
import type { CoverSourceKind } from './tables';

/** A source is requested at most once per window, so counting rows counts requests. */
export const REQUEST_WINDOW_MS = 5 * MINUTE_MS;

export const selectCoverSource = prepareQuery((db, params: { bookId: string }) =>
  db.selectFrom('books').select(COVER_SOURCE.as('source')).where('id', '=', params.bookId),
);

export function getSourceKind(source: string): CoverSourceKind {
  return /^\d{13}$/.test(source) ? 'isbn' : 'url';
}

/** Stores the settings that queries of books read. A changed template clears the misses. */
export async function storeCoverService(
  { db }: Transaction,
  service: CoverService | null,
): Promise<void> {
  // Hashed, because a template can hold an API key.
  const templateHash = service && createHash('sha256').update(service.urlTemplate).digest('hex');
  const changedRow = await db
    .updateTable('coverService')
    .set({ origin: service?.origin ?? null, templateHash, pausedUntil: 0 })
    .where('templateHash', 'is distinct from', templateHash)
    .returning('origin')
    .executeTakeFirst();
  if (changedRow) await db.updateTable('coverRequests').set({ isMiss: 0 }).execute();
}

/** Records a request for `source` and returns true, unless it would exceed a limit or repeat one. */
export async function claimRequest(
  { db, now }: Transaction,
  service: CoverService,
  source: string,
): Promise<boolean> {
  const { pausedUntil } = await db
    .updateTable('coverService')
    .set((eb) => ({ pausedUntil: eb.ref('pausedUntil') }))
    .returning('pausedUntil')
    .executeTakeFirstOrThrow();
  const kind = getSourceKind(source);
  const windowStart = now - REQUEST_WINDOW_MS;
  const { requestCount } = await db
    .selectFrom('coverRequests')
    .select((eb) => eb.fn.countAll<number>().as('requestCount'))
    .where('requestedAt', '>', windowStart)
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  if (now < pausedUntil || requestCount >= service.requestLimits[kind]) return false;

  const claimedRow = await db
    .insertInto('coverRequests')
    .values({ source, kind, requestedAt: now, isMiss: 0 })
    .onConflict((conflict) =>
      conflict
        .column('source')
        .doUpdateSet({ requestedAt: now })
        .where('coverRequests.requestedAt', '<=', windowStart),
    )
    .returning('source')
    .executeTakeFirst();
  return claimedRow !== undefined;
}

export async function recordMiss({ db }: Transaction, source: string): Promise<void> {
  await db.updateTable('coverRequests').set({ isMiss: 1 }).where('source', '=', source).execute();
}

export async function pauseRequests({ db, now }: Transaction, durationMs: number): Promise<void> {
  const pausedUntil = now + durationMs;
  await db
    .updateTable('coverService')
    .set({ pausedUntil })
    .where('pausedUntil', '<', pausedUntil)
    .execute();
}
