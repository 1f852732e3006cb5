export const messages = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  readingNow: 'Reading now',
  alsoReading: 'Also reading',
  upNext: 'On your list',
  seeAll: 'See all',
  logProgress: 'Log progress',
  firstBookTitle: 'Search for your first book',
  firstBookMessage: 'Find it by title, author or ISBN, then log a few pages a day.',
  nextBookTitle: 'What will you read next?',
  nextBookMessage: 'Start a book, and it will wait for you here.',
  guestTitle: 'Read a little every day',
  guestMessage:
    'Find a book, get a reading order that leads on from it, and see what other readers think.',
  guestSignIn: 'Start your reading log',
  rejectedRows: 'Some changes to your log weren’t saved.',
  reviewRejectedRows: 'Review',
};
