import { createPrivateBookChange } from '../../../support/logRows';
import { PRIVATE_TEXT, type AccessCases } from '../accessCase';

export const catalogueEditingCases: AccessCases = {
  addCatalogueBook: {
    createInput: () => ({ title: 'Quiet Rivers', authors: ['M. Holt'] }),
    expectedStatus: 403,
  },
  correctCatalogueBook: {
    async createInput(owner) {
      const book = createPrivateBookChange(owner.id, { title: PRIVATE_TEXT });
      await owner.api.syncLog({ cursor: 0, privateBooks: [book] });
      return { bookId: book.id, title: 'Overwritten' };
    },
    expectedStatus: 403,
  },
};
