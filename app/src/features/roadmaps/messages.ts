import { MAX_ROADMAP_STEPS, MAX_ROADMAPS_PER_READER } from '@reading-habit/core/roadmaps/rules';
import { formatCount } from '../../ui/format';

const NO_BREAK_SPACE = '\u00a0';

export const messages = {
  roadmap: 'Roadmap',
  myRoadmaps: 'My roadmaps',
  newRoadmap: 'New roadmap',
  editRoadmap: 'Edit roadmap',
  buildFromBook: 'Build roadmap from this book',
  buildByHand: 'Build one by hand',
  saveAsRoadmap: 'Save as a roadmap',
  signIn: {
    title: 'Plan what to read next',
    message: 'Sign in to build roadmaps and follow them book by book.',
  },
  bookCount: (count: number): string => formatCount(count, 'book'),
  pageCount: (count: number): string => formatCount(count, 'page').replace(' ', NO_BREAK_SPACE),
  partialPageCount: (count: number): string => `over ${formatCount(count, 'page')}`,

  step: {
    label: (stepNumber: number, title: string): string => `Step ${stepNumber}: ${title}`,
    related: 'Related',
    status: { planned: 'Planned', reading: 'Reading', done: 'Finished' },
  },

  completion: {
    label: (title: string): string => `Completion of ${title}`,
    percent: (percent: number): string => `${percent}%`,
    count: (doneCount: number, stepCount: number): string =>
      `${doneCount} of ${formatCount(stepCount, 'book')} finished`,
  },

  list: {
    empty: {
      title: 'No roadmaps yet',
      message: 'Open any book to get a reading order around it, or pick the books yourself.',
    },
    findBook: 'Find a book',
    reading: (title: string): string => `Reading ${title}`,
    next: (title: string): string => `Next: ${title}`,
    complete: 'Complete',
    published: 'Published',
    joined: (nickname: string): string => `Joined · by ${nickname}`,
  },

  picker: {
    title: 'Add to roadmap',
    emptyMessage: 'Start your first one with this book.',
    startNew: 'Start a new roadmap',
    alreadyAdded: 'Already added',
    full: 'Full',
    added: (title: string): string => `Added to ${title}`,
  },

  generation: {
    inProgress: 'Finding a good order to read in…',
    failed: "Couldn't build a roadmap, try again",
    failedHint: 'You can also pick the books yourself.',
    offline: 'Building a roadmap needs a connection',
    offlineHint: 'It will start as soon as you’re back online.',
    defaultTitle: (bookTitle: string): string => `Around ${bookTitle}`,
  },

  builder: {
    titleLabel: 'Roadmap name',
    defaultTitle: 'My reading path',
    empty: { title: 'Add your first book', message: 'Then drag the books into reading order.' },
    addBook: 'Add a book',
    added: (stepNumber: number): string => `Added as step ${stepNumber}`,
    save: 'Save roadmap',
    saved: 'Roadmap saved',
    offline: 'Saving a roadmap needs a connection. Your changes stay on this screen.',
    options: (title: string): string => `Options for ${title}`,
    swap: 'Swap for another suggestion',
    remove: 'Remove from roadmap',
    removed: (title: string): string => `Removed ${title}`,
    undo: 'Undo',
  },

  swap: {
    title: (title: string): string => `Instead of ${title}`,
    failed: 'Couldn’t find suggestions.',
    offline: 'Suggestions need a connection',
    empty: { title: 'No other suggestions', message: 'You can add any book from search instead.' },
  },

  relatedBooks: {
    tooFewSteps:
      'We couldn’t find a full reading order for this book. Add more books to finish it.',
    sameAuthor: 'By the same author',
    sameSubject: 'On the same subject',
    failed: 'Couldn’t load more books like this one',
    retry: 'Try again',
    add: (title: string): string => `Add ${title}`,
  },

  nextBook: {
    nextIn: (roadmapTitle: string): string => `Next in “${roadmapTitle}”`,
    build: 'Find what to read next',
  },

  detail: {
    notFound: { title: 'Roadmap not found', message: 'It may have been deleted or made private.' },
    openLog: 'Open your reading log',
    complete: 'You’ve finished every book on this roadmap.',
    start: (title: string): string => `Start ${title}`,
    continue: (title: string): string => `Continue ${title}`,
    buildNext: 'Build the next roadmap',
    delete: 'Delete roadmap',
    deleteTitle: 'Delete this roadmap?',
    deleteMessage: 'Your reading log stays as it is.',
    deletePublishedMessage:
      'Its link stops working and its companions are removed. Your reading log stays as it is.',
    deleted: 'Roadmap deleted',
  },

  errors: {
    duplicateBook: 'That book is already in this roadmap',
    tooManySteps: `A roadmap holds up to ${MAX_ROADMAP_STEPS} books`,
    tooManyRoadmaps: `You can keep up to ${MAX_ROADMAPS_PER_READER} roadmaps. Delete one first.`,
  },
};
