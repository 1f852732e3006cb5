import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

export const MAX_LINE_LENGTH = 1024 * 1024;

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

async function openDecompressed(filePath: string): Promise<Readable> {
  const signature = await buffer(createReadStream(filePath, { end: GZIP_SIGNATURE.length - 1 }));
  const file = createReadStream(filePath);
  // `pipeline` destroys the returned stream with any error, which its reader then throws.
  return signature.equals(GZIP_SIGNATURE) ? pipeline(file, createGunzip(), () => {}) : file;
}

/**
 * Streams the lines of a plain or gzipped UTF-8 file. A line longer than `MAX_LINE_LENGTH` is
 * truncated to a length that still exceeds it, where `readline` would buffer all of it.
 */
export async function* readLines(filePath: string): AsyncGenerator<string> {
  const chunks: AsyncIterable<string> = (await openDecompressed(filePath)).setEncoding('utf8');
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = (partialLine + chunk).split('\n');
    partialLine = (lines.pop() ?? '').slice(0, MAX_LINE_LENGTH + 1);
    yield* lines;
  }
  if (partialLine) yield partialLine;
}
