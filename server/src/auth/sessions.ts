import type { Role } from '@reading-habit/core/accounts/contract';
import { DAY_MS } from '@reading-habit/core/dates';
import { ApiError } from '@reading-habit/core/errors';
import type { Context } from '../context';
import { createId } from '../db/ids';
import { prepareQuery } from '../db/preparedQuery';
import type { RevocationMessage } from '../live/bus';
import { notifyOnCommit } from '../live/notifyPayloads';
import type { Transaction } from '../transaction';

const SESSION_TTL_MS = 400 * DAY_MS;

/** The signed-in reader who makes a request. */
export interface Viewer {
  id: string;
  role: Role;
  authSessionId: string;
}

const selectViewer = prepareQuery((db, params: { authSessionId: string; now: number }) =>
  db
    .selectFrom('authSessions')
    .innerJoin('users', 'users.id', 'authSessions.userId')
    .select(['users.id', 'users.role', 'authSessions.id as authSessionId'])
    .where('authSessions.id', '=', params.authSessionId)
    .where('authSessions.expiresAt', '>', params.now)
    .where('users.suspendedAt', 'is', null)
    .where('users.deletionRequestedAt', 'is', null),
);

export function createInvalidTokenError(): ApiError {
  return new ApiError('unauthorized', 'The bearer token is invalid, expired or revoked');
}

/** Reads the database on every call, so that revocation and role changes apply at once. */
export async function authenticateToken(context: Context, token: string): Promise<Viewer> {
  const claims = context.tokenCodec.verify(token);
  if (!claims?.sid) throw createInvalidTokenError();

  const params = { authSessionId: claims.sid, now: context.clock.now() };
  const [viewer] = await selectViewer(context.db, params);
  if (!viewer) throw createInvalidTokenError();
  return viewer;
}

/** Returns the new session's id. */
export async function createAuthSession(tx: Transaction, userId: string): Promise<string> {
  const session = { id: createId(), userId, expiresAt: tx.now + SESSION_TTL_MS };
  await tx.db.insertInto('authSessions').values(session).execute();
  return session.id;
}

/** Revokes one session, or all of the user's without `authSessionId`, and closes their sockets. */
export async function revokeAuthSessions(
  tx: Transaction,
  userId: string,
  authSessionId?: string,
): Promise<void> {
  let deletion = tx.db.deleteFrom('authSessions').where('userId', '=', userId);
  if (authSessionId) deletion = deletion.where('id', '=', authSessionId);
  await deletion.execute();

  const message: RevocationMessage = { kind: 'revocation', userId, authSessionId };
  // Other servers must close the sockets even if this process crashes right after the commit.
  if (tx.db.engine === 'postgres') await notifyOnCommit(tx.db, message);
  tx.afterCommit(({ liveBus }) => liveBus.send(message));
}
