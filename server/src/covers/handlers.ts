import type { coverEndpoints } from '@reading-habit/core/covers/contract';
import { DAY_MS } from '@reading-habit/core/dates';
import type { Handlers } from '../http/handler';
import { loadCover } from './loadCover';
import { selectCoverSource } from './queries';

const COVER_CACHE_CONTROL = `public, max-age=${(30 * DAY_MS) / 1000}`;

export const coverHandlers: Handlers<typeof coverEndpoints> = {
  async getBookCover(context, { input }) {
    const { coverService } = context.config;
    const [book] = await selectCoverSource(context.db, input);
    const body =
      coverService && book?.source ? await loadCover(context, coverService, book.source) : null;
    // A missing cover is ordinary, and a browser would log a 404 as an error.
    return { body, cacheControl: body ? COVER_CACHE_CONTROL : undefined };
  },
};
