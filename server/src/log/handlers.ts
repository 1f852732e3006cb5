import { ApiError } from '@reading-habit/core/errors';
import type {
  logEndpoints,
  Rejection,
  SyncRequest,
  SyncResponse,
} from '@reading-habit/core/log/contract';
import { MAX_ROW_ID_LENGTH, ROW_KINDS, type RowKind } from '@reading-habit/core/log/rows';
import * as v from 'valibot';
import { createInvalidTokenError } from '../auth/sessions';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import type { Handlers } from '../http/handler';
import { applyPrivateBook } from '../privateBooks/writes';
import { applyGoal, applyNote } from '../records/writes';
import type { Transaction } from '../transaction';
import { applyEntry } from './applyEntry';
import { applySession } from './applySession';
import { awardAppliedRows } from './awards';
import { LogWriter } from './LogWriter';
import { pullPage, pullPageAfterWrites } from './pull';
import type { Push } from './push';
import { getRequestKeys } from './requestKeys';

type SyncResult = Omit<SyncResponse, 'serverTime'>;

/** Each validates and applies one row. To reject it, it throws an `ApiError` before any write. */
const ROW_APPLIERS: Record<RowKind, (push: Push, row: unknown) => Promise<void>> = {
  privateBooks: applyPrivateBook,
  entries: applyEntry,
  sessions: applySession,
  notes: applyNote,
  goals: applyGoal,
};

const identifiedRowSchema = v.object({ id: v.pipe(v.string(), v.maxLength(MAX_ROW_ID_LENGTH)) });

const selectLogVersion = prepareQuery((db, params: { userId: string }) =>
  db.selectFrom('users').select('logVersion').where('id', '=', params.userId),
);

/** A cursor ahead of `logVersion` predates a restored backup, so the device pulls everything. */
function resolveCursor(cursor: number, logVersion: number): number {
  return cursor > logVersion ? 0 : cursor;
}

async function applyRows(push: Push, request: SyncRequest): Promise<Rejection[]> {
  const rejected: Rejection[] = [];
  for (const kind of ROW_KINDS) {
    for (const [index, row] of request[kind].entries()) {
      try {
        await ROW_APPLIERS[kind](push, row);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const id = v.is(identifiedRowSchema, row) ? row.id : null;
        rejected.push({ kind, index, id, code: error.code, message: error.message });
      }
    }
  }
  return rejected;
}

function countRows(request: SyncRequest): number {
  return ROW_KINDS.reduce((rowCount, kind) => rowCount + request[kind].length, 0);
}

async function pushAndPullRows(
  tx: Transaction,
  userId: string,
  request: SyncRequest,
): Promise<SyncResult> {
  const writer = await LogWriter.open(tx, userId, countRows(request), getRequestKeys(request));
  const cursor = resolveCursor(request.cursor, writer.initialVersion);
  const push: Push = {
    writer,
    cursor,
    applied: { privateBooks: [], entries: [], sessions: [], notes: [], goals: [] },
    inferredStartIds: new Map(),
  };
  const rejected = await applyRows(push, request);
  await awardAppliedRows(tx, writer.owner, push.applied);
  // Pulled under the lock, so that the last page holds the outcome of every row that was sent.
  const page = await pullPageAfterWrites(writer, cursor);
  await writer.close();
  return { rejected, ...page };
}

async function pullRows(db: Db, userId: string, request: SyncRequest): Promise<SyncResult> {
  const [user] = await selectLogVersion(db, { userId });
  if (!user) throw createInvalidTokenError();
  const cursor = resolveCursor(request.cursor, user.logVersion);
  const page = await pullPage(db, { userId, cursor, lastVersion: user.logVersion });
  return { rejected: [], ...page };
}

export const logHandlers: Handlers<typeof logEndpoints> = {
  async syncLog(context, { input, viewer }) {
    const result =
      countRows(input) === 0
        ? await pullRows(context.db, viewer.id, input)
        : await context.transaction((tx) => pushAndPullRows(tx, viewer.id, input));
    return { serverTime: context.clock.now(), ...result };
  },
};
