import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { idSchema } from '../schemas';

export const coverEndpoints = {
  getBookCover: {
    summary: "Get a book's picture from the cover service, or 204 if none is available",
    method: 'GET',
    path: '/books/:bookId/cover',
    access: 'guest',
    input: v.object({ bookId: idSchema }),
    download: 'image/jpeg',
  },
} satisfies Endpoints;
