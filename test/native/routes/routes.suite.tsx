import { readdirSync } from 'node:fs';
import { DAY_MS } from '@reading-habit/core/dates';
import { screen, waitFor } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';
import { createCsv, importFile } from '../../support/imports';
import { nodeRuntime } from '../nodeRuntime';
import { renderApp, ROUTES_DIRECTORY, setUpAppServer } from '../renderApp';
import { DEMO_TITLES, ROUTE_CASES } from './cases';

const BOOK_ID = 'the-left-hand-of-darkness';
const SEEDING_TIMEOUT_MS = 180_000;

const routeNames = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) => filePath.replace('.tsx', ''))
  .sort();

const server = setUpAppServer();
const signIn = (handle: string) => server.signIn(`${handle}@example.com`);
let sharedParams: Record<string, string>;

/** Adds what the demo lacks, and returns the route parameters that address its records. */
async function createRouteData() {
  const mara = await signIn('mara');
  const { api } = mara;
  const [post] = (await api.listPosts({ feed: 'friends' })).items;
  const curation = (await api.listCurations()).items.find(
    ({ title }) => title === DEMO_TITLES.curation,
  );
  const roadmap = (await api.listRoadmaps()).items.find(
    ({ title }) => title === DEMO_TITLES.roadmap,
  );
  await api.publishRoadmap({ roadmapId: roadmap.id });
  await (await signIn('theo')).api.joinRoadmap({ roadmapId: roadmap.id });
  await api.createReminder({ time: '06:45', weekdays: [0, 3] });
  await api.blockReader({ userId: (await server.createReader({ nickname: 'Blocked Reader' })).id });
  const report = await importFile(server, mara, createCsv([{ Title: 'Emma' }]), {
    fileName: 'shelf.csv',
  });
  return {
    bookId: BOOK_ID,
    curationId: curation.id,
    entryId: `${BOOK_ID}:1`,
    importId: report.id,
    postId: post.id,
    roadmapId: roadmap.id,
    userId: post.author.id,
    year: String(new Date(server.clock.now() - 180 * DAY_MS).getFullYear()),
  };
}

function getRoutePath(routeName: string, params: Record<string, string>) {
  return (
    `/${routeName}`
      .replace(/\/\(\w+\)/, '')
      .replace(/\/?index$/, '')
      .replace(/\[(\w+)\]/g, (_segment, name) => encodeURIComponent(params[name])) || '/'
  );
}

/** A phone cannot draw a string outside a Text, although a browser does. */
function listStringsOutsideText(node): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

beforeAll(async () => {
  await nodeRuntime.loadServerModules().seedDemo(server);
  sharedParams = await createRouteData();
  const permission = { granted: true } as PermissionResponse;
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(permission);
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
}, SEEDING_TIMEOUT_MS);

test('every route has a case', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routeNames);
});

test.each(routeNames)('%s renders its data without an error', async (routeName) => {
  const { expectedText, handle = 'mara', params } = ROUTE_CASES[routeName];
  const reader = handle ? await signIn(handle) : undefined;

  await renderApp({ reader, path: getRoutePath(routeName, { ...sharedParams, ...params }) });

  await screen.findAllByText(expectedText);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
