export const messages = {
  addBook: 'Add a book by hand',
  editBook: 'Edit book',
  notice: 'Only you will see this book. A title and an author are enough.',
  addedByYou: 'Added by you',
  deleteBook: 'Delete book',
  deleteConfirmation: {
    title: 'Delete this book?',
    message: 'Its reads and sessions leave your log too. It stays in any roadmap that lists it.',
    confirmLabel: 'Delete book',
    destructive: true,
  },
};
