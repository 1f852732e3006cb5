import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

export const MAX_LINE_BYTES = 1024 * 1024;

const NEWLINE = 0x0a;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

async function openDecompressed(filePath: string): Promise<Readable> {
  const signature = await buffer(createReadStream(filePath, { end: GZIP_SIGNATURE.length - 1 }));
  const file = createReadStream(filePath);
  // `pipeline` destroys the returned stream with any error, which its reader then throws.
  return signature.equals(GZIP_SIGNATURE) ? pipeline(file, createGunzip(), () => {}) : file;
}

/**
 * Streams the lines of a plain or gzipped file. A line longer than `MAX_LINE_BYTES` is truncated
 * to a length that still exceeds it, where `readline` would buffer all of it.
 */
export async function* readLines(filePath: string): AsyncGenerator<Buffer> {
  let partialLine = Buffer.alloc(0);
  for await (const chunk of await openDecompressed(filePath)) {
    const bytes = Buffer.concat([partialLine, chunk as Buffer]);
    let start = 0;
    for (let end = bytes.indexOf(NEWLINE); end !== -1; end = bytes.indexOf(NEWLINE, start)) {
      yield bytes.subarray(start, end);
      start = end + 1;
    }
    partialLine = bytes.subarray(start, start + MAX_LINE_BYTES + 1);
  }
  if (partialLine.length > 0) yield partialLine;
}
