import type { deletionEndpoints } from '@reading-habit/core/deletion/contract';
import { lockUser } from '../accounts/queries';
import { revokeAuthSessions } from '../auth/sessions';
import type { Handlers } from '../http/handler';

export const deletionHandlers: Handlers<typeof deletionEndpoints> = {
  requestDeletion: (context, { input, viewer }) =>
    context.transaction(async (tx) => {
      await lockUser(tx, viewer.id);
      await tx.db
        .updateTable('users')
        .set({
          email: null,
          nicknameKey: null,
          deletionRequestedAt: tx.now,
          postErasureMode: input.erasePosts ? 'delete' : 'anonymise',
        })
        .where('id', '=', viewer.id)
        .execute();
      await revokeAuthSessions(tx, viewer.id);
    }),
};
