import { Readable } from 'node:stream';
import { EXPORT_FILE_NAMES, type exportEndpoints } from '@reading-habit/core/exports/contract';
import type { Handlers } from '../http/handler';
import { createArchiveStream } from './archive';
import { generateLibraryCsv } from './libraryCsv';

export const exportHandlers: Handlers<typeof exportEndpoints> = {
  exportLibrary: async (context, { viewer }) => ({
    body: Readable.from(generateLibraryCsv(context.db, viewer.id)),
    fileName: EXPORT_FILE_NAMES.exportLibrary,
  }),

  exportArchive: async (context, { viewer }) => ({
    body: createArchiveStream(context, viewer.id),
    fileName: EXPORT_FILE_NAMES.exportArchive,
  }),
};
