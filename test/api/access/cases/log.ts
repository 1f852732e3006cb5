import {
  createEntryChange,
  createPrivateBookChange,
  createSessionChange,
} from '../../../support/logRows';
import { PRIVATE_TEXT, type AccessCases } from '../accessCase';

export const logCases: AccessCases = {
  syncLog: {
    // Newer rows with the owner's ids, which would win if ids were not scoped to the account.
    async createInput(owner, server) {
      const session = createSessionChange(server.clock.now(), { note: PRIVATE_TEXT });
      const book = createPrivateBookChange(owner.id, { title: PRIVATE_TEXT });
      await owner.api.syncLog({
        cursor: 0,
        privateBooks: [book],
        entries: [createEntryChange()],
        sessions: [session],
      });
      const updatedAt = session.updatedAt + 1;
      return {
        cursor: 0,
        privateBooks: [{ ...book, title: 'Overwritten', updatedAt }],
        entries: [
          createEntryChange({ status: 'dropped', updatedAt }),
          createEntryChange({ bookId: book.id }),
        ],
        sessions: [{ ...session, note: 'Overwritten', updatedAt }],
      };
    },
    expectedStatus: 200,
  },
};
