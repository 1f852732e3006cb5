export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
/** A row's read count multiplies it, so reads have limits of their own. */
export const MAX_READS_PER_BOOK = 100;
export const MAX_IMPORT_READS = 2 * MAX_IMPORT_ROWS;
/** A report counts every problem, and lists this many. */
export const MAX_LISTED_PROBLEMS = 1000;
export const MAX_FILE_NAME_LENGTH = 255;

/** How to read 03/04/2024: day first or month first. */
export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const IMPORT_STATUSES = ['running', 'done', 'failed', 'undoing', 'undone'] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

/** While one of a reader's imports has such a status, no other can start or be undone. */
export const ACTIVE_IMPORT_STATUSES: ImportStatus[] = ['running', 'undoing'];

export function isImportActive({ status }: { status: ImportStatus }): boolean {
  return ACTIVE_IMPORT_STATUSES.includes(status);
}
