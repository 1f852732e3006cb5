import { formatCount } from '../../ui/format';

export const messages = {
  community: 'Community',
  feedLabel: 'Feed',
  feeds: { all: 'All', friends: 'Friends' },
  emptyFeed: {
    title: 'No posts yet',
    message: 'Start the conversation with a book you can’t stop thinking about.',
  },
  emptyFriendsFeed: {
    title: 'Follow readers from book pages',
    message: 'When you follow each other you’re friends, and their posts appear here.',
  },
  findBook: 'Find a book',
  emptyBookPosts: {
    title: 'No posts about this book yet',
    message: 'Have more to say than fits in one line?',
  },
  guest: {
    title: 'Meet other readers',
    message: 'Sign in to read their posts, share your own and make reading friends.',
  },
  offline: 'Community needs a connection',
  write: 'Write a post',
  types: { review: 'Review', experience: 'Experience', recommendation: 'Recommendation' },

  post: 'Post',
  openPostHint: 'Opens the whole post and its comments',
  hidden: 'This post is hidden after being reported. Only you can see it.',
  unavailable: { title: 'This post isn’t available', message: 'It may have been removed.' },
  openCommunity: 'Go to Community',
  deleteConfirmation: {
    title: 'Delete your post?',
    message: 'Its photos and comments are deleted with it.',
    confirmLabel: 'Delete',
  },
  deleted: 'Post deleted',
  like: (count: number): string => `Like, ${formatCount(count, 'like')}`,
  wantToRead: 'Want to read',
  inLog: 'In your log',

  viewer: {
    label: 'Photos',
    position: (number: number, count: number): string => `Photo ${number} of ${count}`,
    close: 'Close photos',
    previous: 'Previous photo',
    next: 'Next photo',
  },

  comments: {
    title: 'Comments',
    count: (count: number): string => formatCount(count, 'comment'),
    live: 'live',
    showEarlier: 'Show earlier comments',
    empty: { title: 'No comments yet', message: 'Be the first to reply.' },
    fieldLabel: 'Add a comment',
    send: 'Send comment',
    hidden: 'Hidden: only you can see it',
    deleteConfirmation: { title: 'Delete your comment?', confirmLabel: 'Delete' },
  },

  compose: {
    title: 'New post',
    typeLabel: 'Kind of post',
    textLabel: 'Your post',
    textHint: 'Your draft is kept on this device.',
    placeholders: {
      review: 'What did you make of it?',
      experience: 'How is your reading going?',
      recommendation: 'Who should read it, and why?',
    },
    bookLabel: 'Book (optional)',
    linkBook: 'Link a book',
    removeBook: 'Remove book',
    photosLabel: (maxCount: number): string => `Photos (up to ${maxCount})`,
    send: 'Post',
    sent: 'Posted',
    sendFailed: "Couldn't save. Your draft is kept, so you can try again.",
    earlierVersionSent: 'An earlier version was already posted. Post again to share this one too.',
    discard: 'Discard',
    discardConfirmation: { title: 'Discard this draft?', confirmLabel: 'Discard draft' },
    privateBookConfirmation: {
      title: 'Share a private book?',
      message:
        'You added this book by hand. Other readers will see its title and authors, and nothing else.',
      confirmLabel: 'Share and post',
    },
  },
};
