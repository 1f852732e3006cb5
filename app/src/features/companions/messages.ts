import { MAX_JOINED_ROADMAPS } from '@reading-habit/core/companions/rules';
import type { ConfirmOptions } from '../../ui/confirm';
import { formatCount } from '../../ui/format';

export const messages = {
  byline: (nickname: string): string => `Roadmap by ${nickname}`,
  publishedOn: (date: string): string => `Published ${date}`,
  companionCount: (count: number): string => formatCount(count, 'companion'),
  hidden: 'This roadmap was hidden after reports. Only you can see it.',
  privateBook: 'Join or copy to open this book',
  retry: 'Try again',

  sharing: {
    menu: 'Share roadmap',
    publish: 'Publish roadmap',
    sendLink: 'Send link',
    attach: 'Attach to a post',
    unpublish: 'Unpublish',
    published: 'Roadmap published',
    unpublished: 'Roadmap is private again',
    notice: 'Published. Anyone can open, copy or join it.',
    view: 'View',
    publishConfirmation: {
      title: 'Publish this roadmap?',
      message:
        'Anyone, guests too, can see its name, its books with their reasons, and your nickname and photo. It’s also listed on those books’ pages. Your progress stays private unless you join it yourself.',
      confirmLabel: 'Publish',
    },
    privateBooksConfirmation: {
      title: 'Share private books?',
      message:
        'Everyone who opens this roadmap will see the title and authors of the books you added by hand, and nothing else about them.',
      confirmLabel: 'Share them',
    },
    unpublishConfirmation: {
      title: 'Unpublish this roadmap?',
      message: 'Its link stops working and its companions are removed. Their copies and logs stay.',
      confirmLabel: 'Make it private',
      destructive: true,
    },
  },

  join: {
    action: 'Join roadmap',
    done: 'You’ve joined',
    limitReached: `You can join up to ${MAX_JOINED_ROADMAPS} roadmaps. Leave one first.`,
    confirmation: (title: string): ConfirmOptions => ({
      title: `Join ${title}?`,
      message:
        'Everyone who joins will see your nickname and which of its books you’re on, or that you’ve finished them all. The rest of your log stays private. Leave at any time to stop sharing.',
      confirmLabel: 'Join and share my step',
    }),
  },

  leave: {
    action: 'Leave roadmap',
    done: 'You’ve left',
    confirmation: {
      title: 'Leave this roadmap?',
      message: 'Its companions will no longer see your step. Your reading log stays as it is.',
      confirmLabel: 'Leave',
      destructive: true,
    },
  },

  copy: { action: 'Make a copy', done: 'Copied to My roadmaps' },

  companions: {
    title: 'Companions',
    seeAll: 'See everyone’s step',
    joinToSee: 'Join to see each other’s step',
    none: 'No companions yet',
    failed: 'Couldn’t load your companions',
    finished: 'Finished every book',
    names: (nicknames: string[], otherCount: number): string =>
      otherCount > 0 ? `${nicknames.join(', ')} and others` : nicknames.join(' and '),
    atStep: (names: string, count: number): string => `${names} ${count > 1 ? 'are' : 'is'} here`,
    atEnd: (names: string): string => `${names} finished`,
  },

  book: {
    title: 'Roadmaps through this book',
    more: 'More roadmaps',
    failed: 'Couldn’t load the roadmaps through this book',
  },

  attachment: {
    label: 'Roadmap (optional)',
    remove: 'Remove roadmap',
    unavailable: 'This roadmap is no longer shared',
    failed: 'Couldn’t load the roadmap',
  },
};
