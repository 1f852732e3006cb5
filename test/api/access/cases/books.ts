import type { TestReader } from '../../../support/testServer';
import type { AccessCases } from '../accessCase';

async function createReview(owner: TestReader) {
  await owner.api.saveReview({ bookId: 'dune', text: 'Worth the sand', rating: 5 });
  return { bookId: 'dune' };
}

export const bookCases: AccessCases = {
  searchBooks: { createInput: () => ({ q: 'dune' }), expectedStatus: 200 },
  listAuthorBooks: { createInput: () => ({ name: 'Frank Herbert' }), expectedStatus: 200 },
  listSubjectBooks: { createInput: () => ({ name: 'science fiction' }), expectedStatus: 200 },
  listSeriesBooks: { createInput: () => ({ name: 'Dune' }), expectedStatus: 200 },
  getBook: { createInput: createReview, expectedStatus: 200 },
  getBookCover: { createInput: () => ({ bookId: 'dune' }), expectedStatus: 204 },
  listReviews: { createInput: createReview, expectedStatus: 200 },
  getOwnReview: { createInput: createReview, expectedStatus: 200 },
  saveReview: {
    createInput: async (owner) => ({ ...(await createReview(owner)), text: 'Too much sand' }),
    expectedStatus: 200,
  },
  deleteReview: { createInput: createReview, expectedStatus: 204 },
};
