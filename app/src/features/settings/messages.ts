export const messages = {
  title: 'Settings',
  guestTitle: 'Make it yours',
  guestMessage: 'Sign in to keep a reading log and choose how other readers see you.',
  editProfile: 'Edit profile',
  community: 'Community and privacy',
  publicProfile: 'How others see you',
  library: 'Your library',
  habit: 'Reading habit',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  account: 'Account',
  email: 'Email',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutEverywhere: 'Sign out everywhere',
  signOutEverywhereHint: 'Use this if you’ve lost a device',
  signOutEverywhereTitle: 'Sign out on all your devices?',
  signOutEverywhereMessage: 'Each device will need a new code to sign in again.',
  unsentChanges: (count: number): string =>
    count === 1
      ? '1 change to your reading log hasn’t synced yet. If you sign out now, it will be lost.'
      : `${count} changes to your reading log haven’t synced yet. If you sign out now, they will be lost.`,
  signedOut: 'Signed out',
  signOutFailed: 'Couldn’t sign out. Check your connection.',
};
