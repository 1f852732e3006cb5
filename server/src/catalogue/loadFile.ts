import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Context } from '../context';
import { OperatorError } from '../settings';
import { MAX_LINE_BYTES, readLines } from './lines';
import { loadRecords, type LoadCounts, type LoadListener } from './loadRecords';
import { parseRecord, type CatalogueRecord, type ParsedRecord } from './record';

// Every book row stores the checksum as its source key, so it is kept short: 96 bits.
const CHECKSUM_LENGTH = 16;

function createReadError(filePath: string, error: unknown): OperatorError {
  return new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`);
}

async function computeChecksum(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  try {
    for await (const chunk of createReadStream(filePath)) hash.update(chunk as Buffer);
  } catch (error) {
    throw createReadError(filePath, error);
  }
  return hash.digest('base64url').slice(0, CHECKSUM_LENGTH);
}

/** A blank line has neither a record nor a problem. */
function parseLine(line: Buffer): ParsedRecord {
  if (line.length > MAX_LINE_BYTES) {
    return { record: null, problems: [`longer than ${MAX_LINE_BYTES} bytes`] };
  }
  if (!isUtf8(line)) return { record: null, problems: ['invalid UTF-8'] };
  // `trim` also removes a byte order mark.
  const text = line.toString().trim();
  if (!text) return { record: null, problems: [] };
  try {
    return parseRecord(JSON.parse(text));
  } catch (error) {
    return { record: null, problems: [`invalid JSON: ${(error as Error).message}`] };
  }
}

/** Loads a JSON Lines file. Throws an `OperatorError` if it is unreadable or every line is invalid. */
export async function loadCatalogueFile(
  context: Pick<Context, 'transaction'>,
  filePath: string,
  listener: LoadListener,
): Promise<LoadCounts> {
  let validLineCount = 0;
  let invalidLineCount = 0;
  async function* readRecords(): AsyncGenerator<CatalogueRecord> {
    let lineNumber = 0;
    try {
      for await (const line of readLines(filePath)) {
        lineNumber++;
        const { record, problems } = parseLine(line);
        for (const problem of problems) listener.onProblem(`line ${lineNumber}: ${problem}`);
        if (record) {
          validLineCount++;
          yield record;
        } else if (problems.length > 0) {
          invalidLineCount++;
        }
      }
    } catch (error) {
      throw createReadError(filePath, error);
    }
  }

  const file = { path: path.resolve(filePath), checksum: await computeChecksum(filePath) };
  await context.transaction(({ db }) =>
    db.deleteFrom('catalogueFiles').where('path', '=', file.path).execute(),
  );
  const counts = await loadRecords(
    context,
    { key: file.checksum, records: readRecords() },
    listener,
  );
  if (validLineCount === 0 && invalidLineCount > 0) {
    throw new OperatorError(
      `${filePath} has no valid record; expected UTF-8 with one JSON object per line`,
    );
  }
  await context.transaction(({ db }) =>
    db
      .insertInto('catalogueFiles')
      .values(file)
      .onConflict((conflict) => conflict.column('path').doUpdateSet(file))
      .execute(),
  );
  return { ...counts, rejected: counts.rejected + invalidLineCount };
}

/** Loads `CATALOGUE_FILE`, unless it is unchanged since its last complete load. */
export async function loadConfiguredCatalogue(context: Context): Promise<void> {
  const { catalogueFile } = context.config;
  const logger = context.logger.child({ catalogueFile });
  try {
    const loadedFile = await context.db
      .selectFrom('catalogueFiles')
      .select('checksum')
      .where('path', '=', catalogueFile)
      .executeTakeFirst();
    if (loadedFile && loadedFile.checksum === (await computeChecksum(catalogueFile))) return;
    const counts = await loadCatalogueFile(context, catalogueFile, {
      onProblem: (message) => logger.warn(message),
    });
    logger.info(counts, 'Catalogue loaded');
  } catch (error) {
    if (error instanceof OperatorError) throw new OperatorError(`CATALOGUE_FILE: ${error.message}`);
    throw error;
  }
}
