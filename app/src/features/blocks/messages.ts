import { MAX_BLOCKED_READERS } from '@reading-habit/core/blocks/contract';
import type { ConfirmOptions } from '../../ui/confirm';
import { formatNumber } from '../../ui/format';

export const messages = {
  title: 'Blocked readers',
  guestTitle: 'Sign in to see who you’ve blocked',
  blockConfirmation: (nickname: string): ConfirmOptions => ({
    title: `Block ${nickname}?`,
    message:
      'You won’t see each other’s posts, comments, reviews or profiles, and you’ll stop following each other. They won’t be notified. You can unblock them in Settings.',
    confirmLabel: 'Block',
    destructive: true,
  }),
  blocked: 'Reader blocked',
  limitReached: `You can block up to ${formatNumber(MAX_BLOCKED_READERS)} readers`,
  unblock: 'Unblock',
  unblockLabel: (nickname: string): string => `Unblock ${nickname}`,
  unblockConfirmation: (nickname: string): ConfirmOptions => ({
    title: `Unblock ${nickname}?`,
    message: 'They’ll be able to see what you share and follow you again.',
    confirmLabel: 'Unblock',
  }),
  empty: {
    title: 'You haven’t blocked anyone',
    message: 'To block a reader, open the menu on their profile, or on anything they wrote.',
  },
};
