export const messages = {
  appName: 'Reading Habit',
  documentTitle: (screenTitle: string): string => `${screenTitle} · Reading Habit`,
  tabBar: 'Main',
  tabs: {
    home: 'Home',
    search: 'Search',
    log: 'Log',
    challenges: 'Challenges',
    community: 'Community',
    editor: 'Editor',
    moderation: 'Moderation',
  },
  openReportsNotice: 'reports waiting',
  notFoundTitle: 'Page not found',
  notFoundMessage: 'The link may be old or mistyped.',
  goHome: 'Go to Home',
  crashMessage: 'This screen stopped working. Your reading log is safe.',
};
