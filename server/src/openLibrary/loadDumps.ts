import { readLines } from '../catalogue/lines';
import { loadRecords, type LoadCounts, type LoadListener } from '../catalogue/loadRecords';
import { parseRecord, type CatalogueRecord } from '../catalogue/record';
import type { Context } from '../context';
import { OperatorError } from '../settings';
import { isDumpLine, parseDumpLine, type DumpLine } from './dumpLine';
import { joinWork, type JoinOptions } from './joinWork';
import { StagingDatabase } from './StagingDatabase';

/** Constant, because a work keeps its id from one dump to the next. */
const SOURCE_KEY = 'openLibrary';
const DEFAULT_PREFERRED_LANGUAGES = ['eng'];
const DETECTION_LINE_COUNT = 100;
const PROGRESS_LINE_COUNT = 10_000;

export interface DumpOptions {
  /** Keeps only this many works, the best known. */
  maxWorkCount?: number;
  /** MARC codes, such as "eng". Keeps only works with an edition in one of them. */
  languages?: string[];
}

export interface DumpListener extends LoadListener {
  onLinesRead?(filePath: string, lineCount: number): void;
  /** Every file has been read. Sorting them reports no progress. */
  onJoinStart?(): void;
}

interface DumpCounts extends LoadCounts {
  /** Works with no title or no author in the dumps. */
  incomplete: number;
}

type LineCounts = Partial<Record<DumpLine['kind'], number>>;

async function* readFileLines(filePath: string): AsyncGenerator<Buffer> {
  try {
    yield* readLines(filePath);
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
}

export async function isOpenLibraryDump(filePath: string): Promise<boolean> {
  let lineCount = 0;
  for await (const line of readFileLines(filePath)) {
    if (isDumpLine(line)) return true;
    if (++lineCount === DETECTION_LINE_COUNT) break;
  }
  return false;
}

async function stageFiles(
  staging: StagingDatabase,
  filePaths: string[],
  listener: DumpListener,
): Promise<LineCounts> {
  const lineCounts: LineCounts = {};
  for (const filePath of filePaths) {
    let lineNumber = 0;
    for await (const bytes of readFileLines(filePath)) {
      lineNumber++;
      const line = parseDumpLine(bytes);
      lineCounts[line.kind] = (lineCounts[line.kind] ?? 0) + 1;
      if (line.kind === 'invalid')
        listener.onProblem(`${filePath}: line ${lineNumber}: ${line.problem}`);
      else staging.addLine(line);
      if (lineNumber % PROGRESS_LINE_COUNT === 0) {
        listener.onLinesRead?.(filePath, lineNumber);
      }
    }
  }
  return lineCounts;
}

function assertRequiredDumps(lineCounts: LineCounts, languages: string[]): void {
  const requiredKinds: DumpLine['kind'][] = ['work', 'author'];
  if (languages.length > 0) requiredKinds.push('edition');
  const missingKind = requiredKinds.find((kind) => !lineCounts[kind]);
  if (missingKind) {
    throw new OperatorError(
      `No FILE has a line of type /type/${missingKind}: pass all the dumps in one command`,
    );
  }
}

/**
 * Loads Open Library's dumps, given in any order, in constant memory. The catalogue is unchanged
 * until every file has been read, and an interrupted load is completed by running it again.
 */
export async function loadOpenLibraryDumps(
  context: Pick<Context, 'transaction'>,
  filePaths: string[],
  { maxWorkCount = Infinity, languages = [] }: DumpOptions,
  listener: DumpListener,
): Promise<DumpCounts> {
  const staging = new StagingDatabase(languages);
  const joinOptions: JoinOptions = {
    preferredLanguages: languages.length > 0 ? languages : DEFAULT_PREFERRED_LANGUAGES,
    listAuthorNames: (authorIds) => staging.listAuthorNames(authorIds),
    isSeries: (name) => staging.isSeries(name),
  };
  let incompleteCount = 0;
  function* joinRecords(): Generator<CatalogueRecord> {
    let recordCount = 0;
    for (const stagedWork of staging.iterateWorks()) {
      const input = joinWork(stagedWork, joinOptions);
      const { record, problems } = input ? parseRecord(input) : { record: null, problems: [] };
      for (const problem of problems) listener.onProblem(`work ${stagedWork.id}: ${problem}`);
      if (!record) {
        incompleteCount++;
        continue;
      }
      yield record;
      if (++recordCount === maxWorkCount) return;
    }
  }

  try {
    const lineCounts = await stageFiles(staging, filePaths, listener);
    assertRequiredDumps(lineCounts, languages);
    listener.onJoinStart?.();
    staging.createIndexes();
    const counts = await loadRecords(
      context,
      { key: SOURCE_KEY, records: joinRecords() },
      listener,
    );
    return {
      ...counts,
      rejected: counts.rejected + (lineCounts.invalid ?? 0),
      incomplete: incompleteCount,
    };
  } finally {
    staging.close();
  }
}
