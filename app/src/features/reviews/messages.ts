import { formatCount } from '../../ui/format';

export const messages = {
  sectionTitle: 'Reviews',
  reviewCount: (count: number): string => formatCount(count, 'review'),
  live: 'live',
  noReviews: {
    title: 'No reviews yet',
    message: 'Read it? Be the first to sum it up in one line.',
  },
  noOtherReviews: {
    title: 'Yours is the first',
    message: 'Other readers’ reviews appear here as they write them.',
  },
  offline: 'Live reviews need a connection',
  write: 'Write a review',
  ownReview: 'Your review',
  edit: 'Edit review',
  delete: 'Delete review',
  deleteConfirmation: {
    title: 'Delete your review?',
    message: 'It disappears for everyone. You keep the points it earned.',
    confirmLabel: 'Delete',
  },
  deleted: 'Review deleted',
  hidden: 'This review is hidden after being reported. Only you can see it, even if you edit it.',
  textLabel: 'Your review in one line',
  textPlaceholder: 'What stayed with you?',
  textHint: 'Everyone can read it.',
  ratingLabel: 'Rating (optional)',
  replacesReview: (text: string): string => `Saving replaces your earlier review: “${text}”`,
  save: 'Save review',
  signInToSave: 'Sign in to save',
  saved: 'Review saved',
  saveOffline: 'You’re offline. Saving a review needs a connection.',
};
