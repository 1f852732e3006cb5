export const messages = {
  addBook: 'Add to the catalogue',
  correctBook: 'Correct this book',
  notice: 'Every reader will see these details.',
  saved: 'Catalogue updated',
  duplicate: 'The catalogue already has this book',
  duplicateIsbn: 'Another book has this ISBN',
};
