export interface RouteCase {
  /** Shown once the route has loaded its data. */
  expectedText: string | RegExp;
  /** The signed-in reader's email before the @, or null for a guest. Mara by default. */
  handle?: string | null;
  /** Adds to the parameters that every route shares. */
  params?: Record<string, string>;
}

const BOOK_TITLE = /The Left Hand of Darkness/;
const CURATION_TITLE = 'Finished by Sunday night';
const ROADMAP_TITLE = 'Houses with something to hide';

export const DEMO_TITLES = { curation: CURATION_TITLE, roadmap: ROADMAP_TITLE };

/** One case for each route file, by its path in app/src/app without the extension. */
export const ROUTE_CASES: Record<string, RouteCase> = {
  '(tabs)/challenges': { expectedText: /streak/ },
  '(tabs)/community': { expectedText: /coldest week of the year/ },
  '(tabs)/editor': { expectedText: 'Not safe for the quiet carriage', handle: 'ines' },
  '(tabs)/index': { expectedText: BOOK_TITLE },
  '(tabs)/log': { expectedText: BOOK_TITLE },
  '(tabs)/moderation': { expectedText: /3 reports/, handle: 'otto' },
  '(tabs)/search': { expectedText: 'Classics' },
  '+not-found': { expectedText: 'Page not found' },
  activity: { expectedText: /started following you|commented on your post/ },
  'author/[name]': {
    expectedText: 'Ursula K. Le Guin · 1968',
    params: { name: 'Ursula K. Le Guin' },
  },
  'blocked-readers': { expectedText: 'Blocked Reader' },
  'book-series/[name]': { expectedText: 'Ursula K. Le Guin · 1968', params: { name: 'Earthsea' } },
  'book/[bookId]': { expectedText: BOOK_TITLE },
  'challenge-history': { expectedText: /Completed/ },
  compose: { expectedText: 'Add photos' },
  'curation/[curationId]/edit': { expectedText: /Unpublish/, handle: 'ines' },
  'curation/[curationId]/index': { expectedText: CURATION_TITLE },
  'curation/index': { expectedText: CURATION_TITLE },
  'curation/new': { expectedText: 'Publish', handle: 'ines' },
  'current-book': { expectedText: BOOK_TITLE },
  'entry/[entryId]': { expectedText: BOOK_TITLE },
  'find-readers': { expectedText: 'Find readers' },
  'import/[importId]': { expectedText: /shelf\.csv/ },
  'import/index': { expectedText: /shelf\.csv/ },
  'post/[postId]': { expectedText: /I rang my brother/ },
  privacy: { expectedText: 'Privacy' },
  'profile-setup': { expectedText: 'Set up your profile', handle: 'newcomer' },
  'read-along/[bookId]/index': { expectedText: 'Juno Vellum' },
  'read-along/[bookId]/new': { expectedText: BOOK_TITLE },
  'reader/[userId]/[relation]': { expectedText: 'Theo Dogear', params: { relation: 'following' } },
  'reader/[userId]/index': { expectedText: 'Juno Vellum' },
  'reminder-settings': { expectedText: 'Sun, Wed' },
  rewards: { expectedText: /^\+5/ },
  'roadmap/[roadmapId]/edit': { expectedText: 'Jane Eyre' },
  'roadmap/[roadmapId]/index': { expectedText: 'Jane Eyre' },
  'roadmap/new': { expectedText: 'Save roadmap' },
  rules: { expectedText: 'Community rules' },
  scan: { expectedText: 'Scan a barcode' },
  'settings/delete': { expectedText: 'What goes' },
  'settings/index': { expectedText: 'Mara Quill' },
  'settings/profile': { expectedText: 'Nickname' },
  'shared-roadmap/[roadmapId]/companions': { expectedText: 'Theo Dogear', handle: 'theo' },
  'shared-roadmap/[roadmapId]/index': { expectedText: 'Jane Eyre', handle: 'theo' },
  'sign-in': { expectedText: 'Send code', handle: null },
  'subject/[name]': { expectedText: /Jane Austen/, params: { name: 'Classics' } },
  timer: { expectedText: 'No timer running' },
  'year-in-review/[year]': { expectedText: 'Save or share picture' },
};
