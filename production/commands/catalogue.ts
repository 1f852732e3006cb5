import { parseArgs } from 'node:util';
import { loadCatalogueFile } from '@reading-habit/server/catalogue/loadFile';
import type { LoadCounts } from '@reading-habit/server/catalogue/loadRecords';
import {
  isOpenLibraryDump,
  loadOpenLibraryDumps,
  type DumpListener,
  type DumpOptions,
} from '@reading-habit/server/openLibrary/loadDumps';
import { OperatorError } from '@reading-habit/server/settings';
import { runWithContext, type AdminCommand } from './command';

const USAGE = 'catalogue [--top N] [--languages eng,fre] FILE…';
const OPTIONS = { top: { type: 'string' }, languages: { type: 'string' } } as const;
const DUMP_SOURCE_NAME = 'Open Library';
const PROGRESS_INTERVAL_MS = 2000;

function parseDumpOptions({ top, languages }: { top?: string; languages?: string }): DumpOptions {
  if (top !== undefined && !/^[1-9]\d*$/.test(top)) {
    throw new Error(`--top must be a positive integer, received "${top}"`);
  }
  if (languages !== undefined && !/^[a-z]{3}(,[a-z]{3})*$/.test(languages)) {
    throw new Error(`--languages must list three-letter MARC codes, received "${languages}"`);
  }
  return { maxWorkCount: top ? Number(top) : undefined, languages: languages?.split(',') };
}

function parseArguments(args: string[]): { filePaths: string[]; dumpOptions: DumpOptions } {
  try {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    if (positionals.length === 0) throw new Error('received no FILE');
    return { filePaths: [...new Set(positionals)], dumpOptions: parseDumpOptions(values) };
  } catch (error) {
    throw new OperatorError(`Expected "${USAGE}": ${(error as Error).message}`);
  }
}

function printCounts(sourceName: string, counts: LoadCounts): void {
  const parts = Object.entries(counts).map(
    ([outcome, count]) => `${count.toLocaleString('en')} ${outcome}`,
  );
  console.log(`${sourceName}: ${parts.join(', ')}`);
}

function createConsoleListener(sourceName: string): DumpListener {
  let lastPrintedAt = performance.now();
  function printProgress(subject: string, count: number, unit: string): void {
    if (performance.now() - lastPrintedAt < PROGRESS_INTERVAL_MS) return;
    lastPrintedAt = performance.now();
    console.log(`${subject}: ${count.toLocaleString('en')} ${unit} so far`);
  }
  return {
    onProblem: (message) => console.error(`${sourceName}: ${message}`),
    onLinesRead: (filePath, lineCount) => printProgress(filePath, lineCount, 'lines read'),
    onJoinStart: () => console.log(`${sourceName}: joining editions into works`),
    onProgress(counts) {
      const recordCount = Object.values(counts).reduce((total, count) => total + count);
      printProgress(sourceName, recordCount, 'records loaded');
    },
  };
}

export const catalogueCommand: AdminCommand = {
  name: 'catalogue',
  usage: USAGE,
  async run(args, environment) {
    const { filePaths, dumpOptions } = parseArguments(args);
    const isDump = await Promise.all(filePaths.map(isOpenLibraryDump));
    const dumpPaths = filePaths.filter((_, index) => isDump[index]);
    if (dumpPaths.length === 0 && (dumpOptions.maxWorkCount || dumpOptions.languages)) {
      throw new OperatorError(
        '--top and --languages apply to Open Library dumps, and no FILE is one',
      );
    }
    await runWithContext(environment, async (context) => {
      for (const filePath of filePaths.filter((_, index) => !isDump[index])) {
        printCounts(
          filePath,
          await loadCatalogueFile(context, filePath, createConsoleListener(filePath)),
        );
      }
      if (dumpPaths.length === 0) return;
      const listener = createConsoleListener(DUMP_SOURCE_NAME);
      printCounts(
        DUMP_SOURCE_NAME,
        await loadOpenLibraryDumps(context, dumpPaths, dumpOptions, listener),
      );
    });
  },
};
