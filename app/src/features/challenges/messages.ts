import { SPARE_DAY_COUNT } from '@reading-habit/core/challenges/rules';
import { MIN_COUNTING_MINUTES } from '@reading-habit/core/challenges/streaks';
import { formatCount } from '../../ui/format';

export const messages = {
  title: 'Challenges',
  name: (length: number): string => `${length}-day challenge`,
  streak: (dayCount: number): string => `${dayCount}-day streak`,
  dayOfLength: (dayNumber: number, length: number): string => `Day ${dayNumber} of ${length}`,
  extraDay: (dayNumber: number): string => `Extra day ${dayNumber} of ${SPARE_DAY_COUNT}`,
  ofLength: (length: number): string => `of ${length}`,
  loggedDays: (count: number, length: number): string => `${count} of ${length} days logged`,
  spareDays: (count: number): string =>
    `${count === 0 ? 'No spare days' : formatCount(count, 'spare day')} left`,
  endsBy: (date: string): string => `ends by ${date}`,
  startsOn: (date: string): string => `Day 1 is ${date}. Today belongs to your last challenge.`,
  today: {
    counted: 'Today counts.',
    tooShort: `Today needs one session of ${MIN_COUNTING_MINUTES} minutes. Shorter ones don’t add up, but you can edit one.`,
    unlogged: `Read ${MIN_COUNTING_MINUTES} minutes today to count it.`,
  },

  findBook: 'Find a book to read',
  logToday: 'Log today',
  logYesterday: 'Log yesterday',

  home: {
    title: 'Your week',
    week: (count: number): string => `${count} of the last 7 days counted`,
    invitation: 'Take on a challenge',
  },

  calendar: {
    weekdayInitials: ['S', 'M', 'T', 'W', 'T', 'F', 'S'],
    states: {
      counted: 'counted',
      missed: 'not counted',
      today: 'today, not counted yet',
      upcoming: 'upcoming',
    },
  },

  offer: {
    30: 'A month of small sittings, to make reading a habit.',
    90: 'A whole season with a book at hand, to make it last.',
    reward: (points: number): string => `${formatCount(points, 'point')} and a badge`,
    join: (length: number): string => `Join the ${length}-day challenge`,
  },

  join: {
    dailyRule: `Read ${MIN_COUNTING_MINUTES} minutes a day`,
    dailyRuleDetail: 'In one session. Shorter ones don’t add up.',
    spareRule: `${SPARE_DAY_COUNT} spare days`,
    spareRuleDetail: (length: number, startDate: string, endDate: string): string =>
      `Log any ${length} days from ${startDate} to ${endDate}.`,
    rewardDetail: 'Yours as soon as the last day is logged.',
    abandonsRun: (loggedCount: number): string =>
      `Starting abandons your current challenge, with its ${formatCount(loggedCount, 'logged day')}. This can’t be undone.`,
    submit: 'Start challenge',
    started: 'Challenge started',
    offline: 'Joining a challenge needs a connection',
    alreadyActive: 'You already have a challenge under way',
  },

  freshStart: {
    needsYesterday:
      'Did you read yesterday? Log it today and this challenge carries on. If not, a fresh start is ready when you are.',
    unreachable:
      'This challenge can’t be completed in the days that are left, and that’s all right. Every day you read was worth it.',
    action: 'Start fresh',
  },

  outcome: {
    completedTitle: (length: number): string => `${length}-day challenge completed`,
    completedMessage: 'Take it on again whenever you like. It earns its points every time.',
    unsyncedMessage: 'Your points arrive as soon as your log has synced.',
    failedTitle: 'Ready for a fresh start?',
    failedMessage: (length: number, endDate: string): string =>
      `Your ${length}-day challenge ended on ${endDate}. Life gets busy, and every page you read is still yours.`,
  },

  rules: `A day counts with one session of ${MIN_COUNTING_MINUTES} minutes or more, logged that day or the next. Shorter sessions don’t add up.`,

  abandon: {
    action: 'Abandon challenge',
    title: 'Abandon this challenge?',
    message:
      'This can’t be undone. You keep your streak and your points, and can start again any time.',
    confirm: 'Abandon',
    cancel: 'Keep going',
  },

  history: {
    action: 'History',
    title: 'Challenge history',
    guest: {
      title: 'Your challenges live here',
      message: 'Sign in to see the ones you have taken on.',
    },
    empty: { title: 'No challenges yet', message: 'Join one and it will show up here.' },
    browse: 'See the challenges',
    started: (date: string): string => `Started ${date}`,
    statuses: {
      active: 'Under way',
      completed: 'Completed',
      failed: 'Ran out of days',
      abandoned: 'Abandoned',
    },
  },
};
