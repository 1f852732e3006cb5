import { formatCount } from '../../ui/format';

export const messages = {
  title: 'Reminders',
  guestTitle: 'Make time to read',
  guestMessage: 'Sign in to get a nudge on the days and at the times you choose.',
  emptyTitle: 'No reminders yet',
  emptyMessage: 'Pick a time when you usually have ten quiet minutes.',
  introduction: 'Tap a reminder when it arrives to open the book you’re reading.',

  add: 'Add reminder',
  edit: 'Edit reminder',
  editAt: (time: string, weekdays: string): string => `Edit reminder at ${time}, ${weekdays}`,
  save: 'Save reminder',
  saved: 'Reminder saved',
  delete: 'Delete reminder',
  deleted: 'Reminder deleted',
  deleteConfirmation: {
    title: 'Delete this reminder?',
    message: 'It stops on all your devices.',
    confirmLabel: 'Delete',
    destructive: true,
  },
  limitReached: (count: number): string =>
    `You can keep ${count} reminders. Delete one to add another.`,

  time: 'Time',
  days: 'Days',
  weekdayNames: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  shortWeekdayNames: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  everyDay: 'Every day',
  weekdays: 'Weekdays',
  weekends: 'Weekends',

  permissionDenied: 'Turn on notifications in settings',
  openSettings: 'Open settings',
  showBrowserHelp: 'Show me how',
  browserHelpTitle: 'Allow notifications',
  browserHelp:
    'Select the icon beside this site’s address in your browser, open its permissions and allow notifications. Then reload this page.',
  permissionUndetermined: 'Allow notifications to get your reminders on this device.',
  allow: 'Allow',
  browserLimit:
    'In a browser, reminders arrive only while Reading Habit is open. The phone app reminds you even when it’s closed.',
  offline: 'You’re offline. Your reminders still arrive, but changing them needs a connection.',

  link: 'Reading reminders',
  linkOffer: 'Get a nudge when it’s time to read',
  enabledCount: (count: number): string => `${formatCount(count, 'reminder')} on`,

  notification: { title: 'Time to read', body: 'Your book is waiting where you left it.' },
};
