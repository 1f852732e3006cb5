export const MAX_SEARCH_QUERY_LENGTH = 300;
/** Paging through a search ends after this many books. */
export const MAX_SEARCH_RESULTS = 200;
/** An author or series page lists at most this many books. */
export const MAX_LISTED_BOOKS = 500;

/** Limits of a catalogue book's fields. Lengths count UTF-16 code units. */
export const MAX_TITLE_LENGTH = 500;
/** Applies to the name of an author, a series or a subject. */
export const MAX_NAME_LENGTH = 200;
export const MAX_AUTHORS = 100;
export const MAX_SUBJECTS = 20;
export const MAX_DESCRIPTION_LENGTH = 20_000;
export const MAX_OTHER_TITLES = 10;
export const MAX_OTHER_ISBNS = 10_000;
export const MAX_URL_LENGTH = 2000;
export const MAX_PAGE_COUNT = 100_000;
export const MIN_PUBLISHED_YEAR = -4000;
export const MAX_PUBLISHED_YEAR = 2200;
