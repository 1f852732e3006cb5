import { MAX_NICKNAME_LENGTH, MIN_NICKNAME_LENGTH } from '@reading-habit/core/accounts/contract';

export const messages = {
  openSettings: 'Settings',
  setUpTitle: 'Set up your profile',
  setUpIntro: 'This is how other readers will see you. You can change it any time.',
  finishSetUp: 'Continue',
  cancelSetUpTitle: 'Leave without a profile?',
  cancelSetUpMessage: 'You’ll be signed out, and can finish the next time you sign in.',
  cancelSetUp: 'Sign out',
  editTitle: 'Edit profile',
  guestTitle: 'Sign in to edit your profile',
  save: 'Save',
  saved: 'Profile saved',
  offline: 'Saving your profile needs a connection',
  nicknameLabel: 'Nickname',
  nicknameHint: `${MIN_NICKNAME_LENGTH} to ${MAX_NICKNAME_LENGTH} characters`,
  bioLabel: 'Bio (optional)',
  bioPlaceholder: 'What do you love to read?',
  addAvatar: 'Add photo',
  changeAvatar: 'Change photo',
  removeAvatar: 'Remove photo',
};
