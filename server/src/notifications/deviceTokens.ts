import type { DeviceToken } from '@reading-habit/core/notifications/contract';
import { createInvalidTokenError, type Viewer } from '../auth/sessions';
import { prepareQuery } from '../db/preparedQuery';
import type { Transaction } from '../transaction';
import type { PushTicketRow } from './tables';

const MAX_PUSH_DEVICES = 10;

/** The reader's most recently registered devices. */
export const selectDeviceTokens = prepareQuery((db, params: { userId: string; now: number }) =>
  db
    .selectFrom('deviceTokens')
    .innerJoin('authSessions', 'authSessions.id', 'deviceTokens.authSessionId')
    .select('token')
    .where('deviceTokens.userId', '=', params.userId)
    .where('authSessions.expiresAt', '>', params.now)
    .orderBy('registeredAt', 'desc')
    .limit(MAX_PUSH_DEVICES),
);

export async function registerDeviceToken(
  tx: Transaction,
  { id: userId, authSessionId }: Viewer,
  { token, platform }: DeviceToken,
): Promise<void> {
  // A no-op update, which locks the session against a concurrent sign-out or registration.
  await tx.db
    .updateTable('authSessions')
    .set({ userId })
    .where('id', '=', authSessionId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createInvalidTokenError());
  await tx.db
    .deleteFrom('deviceTokens')
    .where('authSessionId', '=', authSessionId)
    .where('token', '!=', token)
    .execute();

  const registration = { userId, authSessionId, platform, registeredAt: tx.now };
  await tx.db
    .insertInto('deviceTokens')
    .values({ token, ...registration })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
    .execute();
}

/** Keeps a token that was registered again after `sentAt`, as happens after a reinstall. */
export async function deleteUnregisteredToken(
  tx: Transaction,
  { token, sentAt }: Pick<PushTicketRow, 'token' | 'sentAt'>,
): Promise<void> {
  await tx.db
    .deleteFrom('deviceTokens')
    .where('token', '=', token)
    .where('registeredAt', '<=', sentAt)
    .execute();
}
