export const messages = {
  title: 'Title',
  authors: 'Author',
  listHint: 'Separate several with semicolons.',
  pageCount: 'Pages',
  publishedYear: 'Year',
  isbn: 'ISBN',
  seriesName: 'Series',
  seriesPosition: 'Number in series',
  seriesNameRequired: 'Name the series',
  subjects: 'Subjects',
  description: 'Description',
  save: 'Save book',
};
