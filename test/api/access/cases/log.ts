import { createEntryChange, createSessionChange } from '../../../support/logRows';
import { PRIVATE_TEXT, type AccessCases } from '../accessCase';

export const logCases: AccessCases = {
  syncLog: {
    // Newer rows with the owner's ids, which would win if ids were not scoped to the account.
    async createInput(owner, server) {
      const session = createSessionChange(server.clock.now(), { note: PRIVATE_TEXT });
      await owner.api.syncLog({ cursor: 0, entries: [createEntryChange()], sessions: [session] });
      const updatedAt = session.updatedAt + 1;
      return {
        cursor: 0,
        entries: [createEntryChange({ status: 'dropped', updatedAt })],
        sessions: [{ ...session, note: 'Overwritten', updatedAt }],
      };
    },
    expectedStatus: 200,
  },
};
