import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadCatalogueFile } from '@reading-habit/server/catalogue/loadFile';
import { setUpTestServer } from './setUpTestServer';
import type { TestServer } from './testServer';

/** An object is written as JSON, and a string as it is. */
type CatalogueLine = object | string;

export function toJsonLines(lines: CatalogueLine[]) {
  return lines.map((line) => (typeof line === 'string' ? line : JSON.stringify(line))).join('\n');
}

export async function writeCatalogueFile(server: TestServer, content: CatalogueLine[] | Buffer) {
  const filePath = path.join(server.settings.DATA_DIR, `${randomUUID()}.jsonl`);
  await writeFile(filePath, Array.isArray(content) ? toJsonLines(content) : content);
  return filePath;
}

/** Loads `content` from a file of its own, and returns the counts and the reported problems. */
export async function loadCatalogue(server: TestServer, content: CatalogueLine[] | Buffer) {
  const problems: string[] = [];
  const counts = await loadCatalogueFile(
    server.context,
    await writeCatalogueFile(server, content),
    {
      onProblem: (message) => problems.push(message),
    },
  );
  return { ...counts, problems };
}

/** Like `setUpTestServer`, with `books` in place of the bundled catalogue. */
export function setUpServerWithBooks(books: CatalogueLine[]) {
  const server = setUpTestServer({
    settings: { CATALOGUE_FILE: path.join(__dirname, 'empty.jsonl') },
  });
  beforeAll(() => loadCatalogue(server, books));
  return server;
}

export async function searchBookIds(server: TestServer, q: string) {
  const { items } = await server.guest.searchBooks({ q });
  return items.map((book) => book.id);
}
