import type { Relation } from '@reading-habit/core/follows/contract';

export const messages = {
  profile: 'Profile',
  editProfile: 'Edit profile',
  followsYou: 'Follows you',
  friend: 'Friend',
  badges: 'Badges',
  recentReviews: 'Recent reviews',
  noReviews: 'No reviews yet.',
  hiddenReview: 'Hidden from others',
  hiddenProfile:
    'Your profile is hidden after being reported. Only you can see it, even if you edit it.',
  unavailable: {
    title: 'This profile isn’t available',
    message: 'It may be hidden or deleted, or one of you blocked the other.',
  },
  guest: {
    title: 'Sign in to meet readers',
    message: 'See their badges and reviews, and follow the ones whose taste you share.',
  },
  offline: 'Readers need a connection',
  connections: 'Connections',
  relations: {
    followers: 'Followers',
    following: 'Following',
    friends: 'Friends',
  } satisfies Record<Relation, string>,
  singularRelations: { followers: 'Follower', following: 'Following', friends: 'Friend' },
  emptyRelations: {
    followers: {
      title: 'No followers yet',
      message: 'Reviews and posts are how readers find each other.',
    },
    following: { title: 'Not following anyone yet', message: 'Follow readers from book pages.' },
    friends: { title: 'No friends yet', message: 'Readers who follow each other are friends.' },
  },
  findReaders: 'Find readers',
  searchLabel: 'Nickname',
  searchPlaceholder: 'Search by nickname',
  searchPrompt: { title: 'Looking for someone?', message: 'Type the start of their nickname.' },
  noResults: { title: 'No readers found', message: 'Check the spelling, or try fewer letters.' },
};
