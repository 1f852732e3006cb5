import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Context } from '../context';
import { OperatorError } from '../settings';
import { MAX_LINE_LENGTH, readLines } from './lines';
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

function parseLine(line: string): ParsedRecord {
  const reject = (problem: string): ParsedRecord => ({ record: null, problems: [problem] });
  if (line.length > MAX_LINE_LENGTH) return reject(`longer than ${MAX_LINE_LENGTH} characters`);
  try {
    // `trim` also removes a byte order mark.
    return parseRecord(JSON.parse(line.trim()));
  } catch (error) {
    return reject(`invalid JSON: ${(error as Error).message}`);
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
        if (!line.trim()) continue;
        const { record, problems } = parseLine(line);
        for (const problem of problems) listener.onProblem(`line ${lineNumber}: ${problem}`);
        if (record) validLineCount++;
        else invalidLineCount++;
        if (record) yield record;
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
