/** An item is hidden once this many different readers have an open report on it. */
export const AUTO_HIDE_REPORTER_COUNT = 3;

export const MAX_REASON_LENGTH = 500;

/** A new type needs an entry in the server's `REPORT_TARGETS` and a name in the app's messages. */
export const REPORT_TARGET_TYPES = ['post', 'comment', 'review', 'profile', 'roadmap'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

/** What readers call an item. A thought is reported as a post, and a reply as a comment. */
export const CONTENT_KINDS = [...REPORT_TARGET_TYPES, 'thought', 'reply'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export type ReportStatus = 'open' | 'hidden' | 'dismissed';

export const ITEM_ACTIONS = ['hide', 'dismiss', 'restore'] as const;
export type ItemAction = (typeof ITEM_ACTIONS)[number];

export const DECISION_ACTIONS = [...ITEM_ACTIONS, 'suspend', 'liftSuspension'] as const;
export type DecisionAction = (typeof DECISION_ACTIONS)[number];

export const STATUS_TRANSITIONS: Record<ItemAction, { from: ReportStatus; to: ReportStatus }> = {
  hide: { from: 'open', to: 'hidden' },
  dismiss: { from: 'open', to: 'dismissed' },
  restore: { from: 'hidden', to: 'dismissed' },
};
