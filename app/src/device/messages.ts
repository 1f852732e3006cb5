export const messages = {
  reminderChannelName: 'Reading reminders',
  activityChannelName: 'Comments and followers',
  openNotification: 'Open',
  dismissNotification: 'Dismiss',
};
