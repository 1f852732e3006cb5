export const messages = {
  reminderChannelName: 'Reading reminders',
  openNotification: 'Open',
};
