import type { deletionEndpoints } from '@reading-habit/core/deletion/contract';
import { ApiError } from '@reading-habit/core/errors';
import { lockUser } from '../accounts/queries';
import type { UserRow } from '../accounts/tables';
import { authMessages } from '../auth/messages';
import { revokeAuthSessions } from '../auth/sessions';
import { verifySignInCode } from '../auth/verifySignInCode';
import type { Handlers } from '../http/handler';
import { publishActorChanged } from '../notifications/writes';
import type { Transaction } from '../transaction';

async function closeAccount(
  tx: Transaction,
  userId: string,
  postErasureMode: UserRow['postErasureMode'],
): Promise<void> {
  await lockUser(tx, userId);
  await tx.db
    .updateTable('users')
    .set({ email: null, nicknameKey: null, deletionRequestedAt: tx.now, postErasureMode })
    .where('id', '=', userId)
    .execute();
  await revokeAuthSessions(tx, userId);
  await publishActorChanged(tx, userId);
}

async function getSuspendedUserId(tx: Transaction, email: string): Promise<string> {
  const { id } = await tx.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('suspendedAt', 'is not', null)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', 'No suspended account has this email'),
    );
  return id;
}

export const deletionHandlers: Handlers<typeof deletionEndpoints> = {
  requestDeletion: (context, { input, viewer }) =>
    context.transaction((tx) =>
      closeAccount(tx, viewer.id, input.erasePosts ? 'delete' : 'anonymise'),
    ),

  async requestSuspendedDeletion(context, { input, clientAddress }) {
    const isCodeValid = await context.transaction(async (tx) => {
      if (!(await verifySignInCode(tx, context.config, { ...input, clientAddress }))) return false;

      await closeAccount(tx, await getSuspendedUserId(tx, input.email), 'delete');
      return true;
    });
    if (!isCodeValid) throw new ApiError('invalid_code', authMessages.invalidCode);
  },
};
