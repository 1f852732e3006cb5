import { Readable, type PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Context } from '../context';
import { getPhotoFileName } from '../photos/fileNames';
import { EXPORTED_TABLES } from './archiveTables';
import { generateLibraryCsv } from './libraryCsv';
import { generateTableJson } from './tableJson';

interface ArchiveFile {
  path: string;
  content: AsyncIterable<string> | Buffer;
}

async function* generateFiles(context: Context, userId: string): AsyncGenerator<ArchiveFile> {
  const { db, photoStore } = context;
  yield { path: 'library.csv', content: generateLibraryCsv(db, userId) };
  for (const [tableName, table] of Object.entries(EXPORTED_TABLES)) {
    yield { path: `data/${tableName}.json`, content: generateTableJson(db, userId, table) };
  }
  const photos = await db.selectFrom('photos').select('id').where('ownerId', '=', userId).execute();
  for (const { id } of photos) {
    const content = await photoStore.readFile(getPhotoFileName(id, 'full'));
    if (content) yield { path: `photos/${id}.jpg`, content };
  }
}

/** Returns a zip of all that the account holds. Each file is read only as the zip is consumed. */
export function createArchiveStream(context: Context, userId: string): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const controller = new AbortController();
  output.once('close', () => controller.abort());

  async function addFiles(): Promise<void> {
    const mtime = new Date(context.clock.now());
    for await (const { path, content } of generateFiles(context, userId)) {
      const stream = Readable.from(content, { objectMode: false });
      // A buffer is a JPEG, which is compressed already.
      zip.addReadStream(stream, path, { mtime, compress: !Buffer.isBuffer(content) });
      await finished(stream, { signal: controller.signal });
    }
    zip.end();
  }
  addFiles().catch((error: Error) => output.destroy(error));
  return output;
}
