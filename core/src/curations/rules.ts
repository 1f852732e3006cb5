export const MIN_CURATION_BOOKS = 3;
export const MAX_CURATION_BOOKS = 30;
export const MAX_CURATION_TITLE_LENGTH = 60;
export const MAX_CURATION_NOTE_LENGTH = 1000;

/** How many of its first books a curation carries in lists. */
export const PREVIEW_BOOK_COUNT = 2;

export const CURATION_STATUSES = ['draft', 'published'] as const;
export type CurationStatus = (typeof CURATION_STATUSES)[number];
