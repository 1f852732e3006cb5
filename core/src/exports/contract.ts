import type { Endpoints } from '../endpoint';
import { emptyInputSchema } from '../schemas';

export const exportEndpoints = {
  exportLibrary: {
    summary: "Download the reader's library in Goodreads' columns",
    method: 'GET',
    path: '/me/export.csv',
    access: 'reader',
    input: emptyInputSchema,
    download: 'text/csv',
    rateLimit: 'expensive',
  },
  exportArchive: {
    summary: 'Download everything that the account holds, photos included',
    method: 'GET',
    path: '/me/export.zip',
    access: 'reader',
    input: emptyInputSchema,
    download: 'application/zip',
    rateLimit: 'expensive',
  },
} satisfies Endpoints;

export type ExportName = keyof typeof exportEndpoints;

export const EXPORT_FILE_NAMES: Record<ExportName, string> = {
  exportLibrary: 'reading-habit-library.csv',
  exportArchive: 'reading-habit-archive.zip',
};
