import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { listFiles } from './listFiles';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|ico|js|ttf)$/;
// The maximum, 11, makes the build much slower and the files only slightly smaller.
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 } };
const GZIP_OPTIONS = { level: zlib.constants.Z_BEST_COMPRESSION };

const compressWithBrotli = promisify(zlib.brotliCompress);
const compressWithGzip = promisify(zlib.gzip);

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await compressWithBrotli(content, BROTLI_OPTIONS));
  await writeFile(`${filePath}.gz`, await compressWithGzip(content, GZIP_OPTIONS));
}

/** Writes a .br and a .gz file beside each compressible file in `directory`. */
export async function compressFiles(directory: string): Promise<void> {
  const filePaths = await listFiles(directory);
  await Promise.all(
    filePaths.filter((filePath) => COMPRESSIBLE_FILE_PATTERN.test(filePath)).map(compressFile),
  );
}
