import { DELETED_READER_NICKNAME } from '@reading-habit/core/accounts/rules';
import type { ConfirmOptions } from '../../ui/confirm';

export const messages = {
  title: 'Delete my data',
  introduction: 'This closes your account and signs you out on every device. It can’t be undone.',
  exportTitle: 'Take a copy first',
  erasedTitle: 'What goes',
  keptTitle: 'What stays',
  profile: 'Your profile',
  profileDetail: 'Email, nickname, bio, points and badges',
  reading: 'Your reading',
  readingDetail: 'Log, notes, books you added, roadmaps, challenges and reminders',
  community: 'Reviews, likes and follows',
  communityDetail: 'Also the readers you blocked and the reports you made',
  photos: 'Your photos',
  photosDetail: 'Your avatar and the photos in your posts',
  posts: 'Posts, thoughts and comments',
  postsKept: `They stay as “${DELETED_READER_NICKNAME}”, so conversations still make sense. You can’t remove them later.`,
  postsErased: 'None of them stay, nor the comments that others left on your posts.',
  curations: 'Curations',
  curationsDetail: 'They stay with their covers, for other editors to look after.',
  erasePosts: 'Also erase my posts and comments',
  offline: 'You’re offline. Deleting your data needs a connection.',
  failed: 'Couldn’t send your request. Please try again.',
  confirmation: ({ erasePosts }: { erasePosts: boolean }): ConfirmOptions => ({
    title: 'Delete your data for good?',
    message: erasePosts
      ? 'Your account, log, reviews, photos, posts and comments will be erased.'
      : `Your account, log, reviews and photos will be erased. Your posts and comments stay as “${DELETED_READER_NICKNAME}”.`,
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep my account',
    destructive: true,
  }),

  confirmedTitle: 'Your request is confirmed',
  confirmedMessage:
    'Your account is closed and its data is off this device. The rest is erased within 30 days, usually in minutes.',
  done: 'Done',
  guestTitle: 'Sign in to delete your data',
  guestMessage: 'We need to know which account is yours.',
};
