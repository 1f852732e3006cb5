import type { BadgeCode, PointReason } from '@reading-habit/core/rewards/rules';
import { formatCount, formatNumber } from '../../ui/format';

export const messages = {
  title: 'Rewards',
  guest: {
    title: 'Earn points as you read',
    message: 'Sign in to collect points, levels and badges.',
  },
  level: (level: number): string => `Level ${level}`,
  points: (points: number): string => formatCount(points, 'point'),
  pointsToLevel: (points: number, level: number): string =>
    `${formatCount(points, 'point')} to level ${level}`,
  levelProgress: (level: number): string => `Progress to level ${level}`,
  seeRewards: 'See all rewards',

  badgesTitle: 'Badges',
  badges: {
    firstBook: { name: 'First book', rule: 'Finish a book' },
    streak7: { name: '7-day streak', rule: 'Read 7 days in a row' },
    firstRoadmap: { name: 'First roadmap', rule: 'Save a roadmap' },
    challenge30: { name: '30-day challenge', rule: 'Complete all 30 days' },
    challenge90: { name: '90-day challenge', rule: 'Complete all 90 days' },
    tenBooks: { name: '10 books', rule: 'Finish 10 books' },
  } satisfies Record<BadgeCode, { name: string; rule: string }>,
  earnedBadge: (name: string): string => `${name} badge, earned`,
  lockedBadge: (name: string): string => `${name} badge, locked`,
  earnedOn: (date: string): string => `Earned ${date}`,
  badgeProgress: (count: number, target: number): string => `${count} of ${target}`,

  history: {
    title: 'Points history',
    empty: {
      title: 'No points yet',
      message: 'Log a reading session today to earn your first 5.',
    },
    offline: 'Points history needs a connection to update',
    amount: (points: number): string => `+${formatNumber(points)}`,
    unknownBook: 'a book',
    session: 'A day of reading',
    review: (title: string): string => `Reviewed ${title}`,
    finishBook: (title: string): string => `Finished ${title}`,
    challenge30: 'Completed the 30-day challenge',
    challenge90: 'Completed the 90-day challenge',
  },

  earningTitle: 'How to earn points',
  earning: {
    session: 'Each day you read',
    review: 'Your first review of a book',
    finishBook: 'Finishing a book',
    challenge30: 'Completing the 30-day challenge',
    challenge90: 'Completing the 90-day challenge',
  } satisfies Record<PointReason, string>,

  celebration: {
    reasons: {
      session: 'Another day of reading',
      review: 'Thanks for sharing',
      finishBook: 'Read to the last page',
      challenge30: '30 days. You did it!',
      challenge90: '90 days. You did it!',
    } satisfies Record<PointReason, string>,
    badgeTitle: 'Well earned',
    points: (points: number): string => `+${formatCount(points, 'point')}`,
    level: (level: number): string => `You reached level ${level}`,
    badge: (name: string): string => `New badge: ${name}`,
  },
};
