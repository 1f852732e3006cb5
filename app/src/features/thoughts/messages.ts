import { formatCount, formatNumber } from '../../ui/format';

export const messages = {
  title: 'Read along',
  sectionTitle: 'Thoughts',
  count: (count: number): string => formatCount(count, 'thought'),
  live: 'live',
  progressLabel: 'Your progress, with a mark wherever readers left thoughts',
  progress: (percent: number, aheadCount: number): string =>
    aheadCount > 0
      ? `You’re at ${percent}% · ${formatNumber(aheadCount)} waiting ahead`
      : `You’re at ${percent}%`,
  showEarlier: (count: number): string => `Show ${formatCount(count, 'earlier thought')}`,
  skipAhead: 'Skip to where you are',
  empty: {
    title: 'No thoughts yet',
    message: 'Leave one at your page. Other readers see it when they get there.',
  },
  guest: {
    title: 'Read along with others',
    message: 'Sign in to see what readers thought at each page, with no spoilers.',
  },
  offline: 'Read along needs a connection',
  unlocked: (count: number): string => `${formatCount(count, 'thought')} unlocked`,
  openUnlocked: 'Read',

  position: (percent: number, page: number | null): string =>
    page ? `At ${percent}% · near page ${formatNumber(page)}` : `At ${percent}%`,
  locked: {
    /** The book's title stands between these two. */
    beforeTitle: 'A thought on ',
    afterTitle: (percent: number, page: number | null): string =>
      ` at ${percent}%. It opens when you ${page ? `reach page ${formatNumber(page)}` : 'get there'}.`,
    replies: 'Its replies open with it.',
  },
  reveal: 'Reveal',
  revealFailed: 'Couldn’t reveal this thought',
  revealConfirmation: {
    title: 'Reveal this thought?',
    message: 'It’s further on than you’ve read, so it and its replies may spoil the book.',
    confirmLabel: 'Reveal it',
  },

  compose: {
    title: 'Leave a thought',
    afterLogging: 'Save and leave a thought',
    textLabel: 'Your thought',
    placeholder: 'What struck you here?',
    positionLabels: { page: 'At page', percent: 'At percent' },
    positionHint: (percent: number): string => `Readers see it once they reach ${percent}%.`,
    send: 'Share thought',
    sent: 'Thought shared',
    earlierVersionSent: 'An earlier version was already shared',
  },

  wording: {
    post: 'Thought',
    openPostHint: 'Opens the whole thought and its replies',
    hidden: 'This thought is hidden after being reported. Only you can see it.',
    deleteConfirmation: {
      title: 'Delete your thought?',
      message: 'Its replies are deleted with it.',
      confirmLabel: 'Delete',
    },
    deleted: 'Thought deleted',
    comments: {
      title: 'Replies',
      count: (count: number): string => formatCount(count, 'reply', 'replies'),
      live: 'live',
      showEarlier: 'Show earlier replies',
      empty: { title: 'No replies yet', message: 'Keep yours to the book up to this point.' },
      fieldLabel: 'Add a reply',
      send: 'Send reply',
      hidden: 'Hidden: only you can see it',
      deleteConfirmation: { title: 'Delete your reply?', confirmLabel: 'Delete' },
    },
  },
};
