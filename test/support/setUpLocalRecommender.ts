import path from 'node:path';
import { LocalRecommender } from '@reading-habit/production/recommenders/local/localRecommender';
import { findBooks } from '@reading-habit/production/recommenders/local/queries';
import type { AlternativeKind } from '@reading-habit/server/recommender';
import { loadCatalogue } from './catalogue';
import { setUpTestServer } from './setUpTestServer';
import type { TestReader } from './testServer';
import { waitUntil } from './waitUntil';

/** Returns a catalogue record of a sea story, with a title and an author of its own. */
export function createRecord(id: string, fields: object = {}) {
  return {
    id,
    title: `Title ${id}`,
    authors: [`Author ${id}`],
    publishedYear: 2000,
    pageCount: 300,
    subjects: ['adventure', 'the sea'],
    ...fields,
  };
}

/** Starts a server whose recommender has learned `records` and refreshes within milliseconds. */
export function setUpLocalRecommender(records: ReturnType<typeof createRecord>[]) {
  const recommender = new LocalRecommender({ catalogueCheckMs: 20, coFinishingMs: 0 });
  const server = setUpTestServer({
    settings: { CATALOGUE_FILE: path.join(__dirname, 'empty.jsonl') },
    ports: { recommender },
  });
  let reader: TestReader;
  const getSteps = async (bookId: string) => (await reader.api.generateRoadmap({ bookId })).steps;

  beforeAll(async () => {
    reader = await server.createReader();
    await loadCatalogue(server, records);
    await waitUntil(async () => (await getSteps(records[0].id)).some((step) => step.isRelated));
  });

  return {
    server,
    getSteps,
    getPathIds: async (bookId: string) => (await getSteps(bookId)).map((step) => step.bookId),
    async getAlternativeIds(bookId: string, kind: AlternativeKind, excludedBookIds: string[] = []) {
      const [source] = await findBooks(server.context.db, [bookId]);
      const { signal } = new AbortController();
      const candidates = await recommender.recommendAlternatives({
        source,
        kind,
        excludedBookIds,
        signal,
      });
      return candidates.map(({ book }) => 'id' in book && book.id);
    },
  };
}
