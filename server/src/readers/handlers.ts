import type { readerEndpoints } from '@reading-habit/core/readers/contract';
import type { Handlers } from '../http/handler';
import { getProfile } from './profiles';
import { searchReaders } from './search';

export const readerHandlers: Handlers<typeof readerEndpoints> = {
  async searchReaders(context, { input, viewer }) {
    return { items: await searchReaders(context.db, input.q, viewer.id), nextCursor: null };
  },

  getProfile: (context, { input, viewer }) => getProfile(context.db, input.userId, viewer.id),
};
