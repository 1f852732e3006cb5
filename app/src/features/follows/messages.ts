import { MAX_FOLLOWED_READERS } from '@reading-habit/core/follows/contract';
import { formatNumber } from '../../ui/format';

export const messages = {
  follow: 'Follow',
  following: 'Following',
  followLabel: (nickname: string): string => `Follow ${nickname}`,
  followingLabel: (nickname: string): string => `Following ${nickname}. Unfollow`,
  limitReached: `You can follow up to ${formatNumber(MAX_FOLLOWED_READERS)} readers`,
};
