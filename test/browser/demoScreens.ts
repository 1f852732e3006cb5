import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS } from '@reading-habit/core/dates';
import { getEmail } from '@reading-habit/dev/demo/content/readers';
import { createCsv } from '../support/imports';
import type { TestServer } from '../support/testServer';

const ROUTES_DIRECTORY = path.join(__dirname, '../../app/src/app');
const CURRENT_BOOK_ID = 'the-left-hand-of-darkness';

export const VIEWER_EMAILS = {
  reader: getEmail('mara'),
  editor: getEmail('ines'),
  moderator: getEmail('otto'),
  newcomer: 'newcomer@example.com',
  guest: undefined,
};
export type Viewer = keyof typeof VIEWER_EMAILS;

interface VisitOptions {
  viewer?: Viewer;
  /** Values for the route's parameters. The rest go to the query string. */
  params?: Record<string, string>;
  /** The accessible names of the buttons that open a sheet. */
  sheetButtons?: (string | RegExp)[];
}

/** A route that is not listed here gets one visit, by the reader. */
const VISITS_BY_ROUTE: Record<string, VisitOptions[]> = {
  '/': [{ sheetButtons: ['Log progress'] }, { viewer: 'guest' }],
  '/author/[name]': [{ params: { name: 'Ursula K. Le Guin' } }],
  '/book-series/[name]': [{ params: { name: 'Earthsea', author: 'Ursula K. Le Guin' } }],
  '/book/[bookId]': [
    { sheetButtons: ['Add to roadmap', 'Write a review', 'Review options'] },
    { viewer: 'guest' },
  ],
  '/challenges': [
    { sheetButtons: ['Abandon challenge'] },
    { viewer: 'editor', sheetButtons: ['Join the 30-day challenge'] },
  ],
  '/community': [{ sheetButtons: ['Post options', /^Photo 1/] }],
  '/compose': [{ sheetButtons: ['Link a book'] }],
  '/curation/[curationId]/edit': [{ viewer: 'editor' }],
  '/curation/new': [{ viewer: 'editor' }],
  '/editor': [{ viewer: 'editor' }],
  '/entry/[entryId]': [{ sheetButtons: ['Add session', 'Add note', /^Tags/, /^Dates/] }],
  '/log': [
    { sheetButtons: ['Sort and filter', 'Add a book by hand'] },
    { params: { section: 'roadmaps' } },
    { params: { section: 'statistics' } },
    { viewer: 'guest' },
  ],
  '/moderation': [{ viewer: 'moderator' }],
  '/profile-setup': [{ viewer: 'newcomer' }],
  '/reader/[userId]/[relation]': [{ params: { relation: 'followers' } }],
  '/reminder-settings': [{ sheetButtons: ['Add reminder'] }],
  '/roadmap/new': [{ params: { sourceBookId: 'frankenstein' } }],
  '/search': [{}, { params: { q: 'le guin' } }],
  '/sign-in': [{ viewer: 'guest' }],
  '/subject/[name]': [{ params: { name: 'fantasy' } }],
};

function listRoutes() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll(path.sep, '/').replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, ''))
    .map((route) => `/${route}`)
    .sort();
}

/** Returns a value from the sample community for each route parameter that is an id or a year. */
async function createDefaultParams(server: TestServer): Promise<Record<string, string>> {
  const { api } = await server.signIn(VIEWER_EMAILS.reader);
  const file = createCsv([{ Title: 'Emma', Author: 'Jane Austen', 'Exclusive Shelf': 'to-read' }]);
  const { id: importId } = await api.startImport({}, { file });
  await server.context.backgroundTasks.waitUntilIdle();
  const [post] = (await api.listPosts({ feed: 'friends' })).items;
  const [roadmap] = (await api.listRoadmaps()).items;
  await api.publishRoadmap({ roadmapId: roadmap.id });
  await api.joinRoadmap({ roadmapId: roadmap.id });
  return {
    bookId: CURRENT_BOOK_ID,
    curationId: (await api.listCurations()).items[0].id,
    entryId: `${CURRENT_BOOK_ID}:1`,
    importId,
    postId: post.id,
    roadmapId: roadmap.id,
    userId: post.author.id,
    year: String(new Date(server.clock.now() - 60 * DAY_MS).getFullYear()),
  };
}

function buildUrl(route: string, defaults: Record<string, string>, params = {}) {
  const query = new URLSearchParams(params);
  const pathname = route.replace(/\[(\w+)\]/g, (_, name: string) => {
    const value = query.get(name) ?? defaults[name];
    if (!value) throw new Error(`VISITS_BY_ROUTE has no value for "${name}" of ${route}`);
    query.delete(name);
    return encodeURIComponent(value);
  });
  return query.size > 0 ? `${pathname}?${query}` : pathname;
}

/** Returns at least one visit for each file of the routes directory. `server` holds the demo. */
export async function createVisits(server: TestServer) {
  const defaultParams = await createDefaultParams(server);
  return listRoutes().flatMap((route) =>
    (VISITS_BY_ROUTE[route] ?? [{}]).map(({ viewer = 'reader', params, sheetButtons = [] }) => ({
      viewer,
      url: buildUrl(route, defaultParams, params),
      sheetButtons,
    })),
  );
}
export type Visit = Awaited<ReturnType<typeof createVisits>>[number];
