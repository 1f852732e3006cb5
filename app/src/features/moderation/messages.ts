import type { ContentKind, DecisionAction } from '@reading-habit/core/moderation/rules';
import type { ConfirmOptions } from '../../ui/confirm';
import { formatCount, isolateDirection } from '../../ui/format';

const TARGET_NAMES: Record<ContentKind, string> = {
  post: 'Post',
  comment: 'Comment',
  review: 'Review',
  profile: 'Profile',
  roadmap: 'Roadmap',
  thought: 'Thought',
  reply: 'Reply',
};

export const messages = {
  targetNames: TARGET_NAMES,
  menuLabel: (type: ContentKind): string => `${TARGET_NAMES[type]} options`,
  report: (type: ContentKind): string => `Report ${TARGET_NAMES[type].toLowerCase()}`,
  delete: (type: ContentKind): string => `Delete ${TARGET_NAMES[type].toLowerCase()}`,
  block: (nickname: string): string => `Block ${nickname}`,
  suspend: (nickname: string): string => `Suspend ${nickname}`,

  reasonLabel: 'What’s wrong?',
  reasonCategories: [
    'Spam',
    'Harassment or hate',
    'Sexual or violent',
    'Private information',
    'Impersonation',
    'Spoilers',
    'Something else',
  ],
  categoryRequired: 'Choose a reason',
  detailsLabel: 'Details (optional)',
  reportIntro: 'A moderator will look at it. The author won’t know who reported it.',
  sendReport: 'Send report',
  reportSent: 'Report sent. Thank you',
  alreadyRemoved: 'This has already been removed',
  suspendIntro:
    'They’ll be signed out everywhere, and their profile and everything they wrote will be hidden until the suspension is lifted.',
  confirmSuspend: 'Suspend',
  cannotSuspend: 'A moderator can’t be suspended',

  title: 'Moderation',
  moderatorsOnly: {
    title: 'For moderators only',
    message: 'To report something, open the menu beside it.',
  },
  offline: 'Moderation needs a connection',
  sections: { queue: 'Queue', decisions: 'Decisions', suspended: 'Suspended' },
  emptyQueue: { title: 'Nothing to review', message: 'New reports will appear here.' },
  emptyDecisions: {
    title: 'No decisions yet',
    message: 'What moderators decide is recorded here.',
  },
  emptySuspended: {
    title: 'Nobody is suspended',
    message: 'You can suspend a reader from the queue or from their profile.',
  },
  refresh: 'Refresh',
  autoHidden: 'Auto-hidden',
  authorSuspended: 'Author suspended',
  context: (text: string): string => `On “${text}”`,
  changedVersion: 'Since edited or deleted',
  currentVersion: 'As it is now',
  queueSummary: (type: ContentKind, reportCount: number): string =>
    `${TARGET_NAMES[type]} · ${formatCount(reportCount, 'report')}`,
  reportedPhoto: 'Reported photo',
  photoFailed: 'Couldn’t load this photo',
  retry: 'Retry',
  hide: 'Hide',
  dismiss: 'Dismiss',
  restore: 'Restore',
  dismissConfirmation: {
    title: 'Dismiss these reports?',
    message: 'They’ll stop counting, and the item will no longer be hidden because of them.',
    confirmLabel: 'Dismiss reports',
  },
  alreadyDecided: 'Another moderator has already decided',
  outcomes: {
    hide: 'Hidden',
    dismiss: 'Reports dismissed',
    restore: 'Restored',
    suspend: 'Reader suspended',
    liftSuspension: 'Suspension lifted',
  } satisfies Record<DecisionAction, string>,
  account: 'Account',
  attribution: (nickname: string, time: string): string =>
    `${isolateDirection(nickname)} · ${time}`,
  decidedBy: (nickname: string, date: string): string =>
    `Decided by ${isolateDirection(nickname)} · ${date}`,
  suspendedSince: (date: string): string => `Since ${date}`,
  lift: 'Lift',
  liftLabel: (nickname: string): string => `Lift ${nickname}’s suspension`,
  liftConfirmation: (nickname: string): ConfirmOptions => ({
    title: `Lift ${nickname}’s suspension?`,
    message:
      'They can sign in again, and what they wrote returns, unless it was hidden after a report.',
    confirmLabel: 'Lift suspension',
  }),
};
