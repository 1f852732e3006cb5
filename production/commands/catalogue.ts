import { loadCatalogueFile } from '@reading-habit/server/catalogue/loadFile';
import type { LoadCounts, LoadListener } from '@reading-habit/server/catalogue/loadRecords';
import { OperatorError } from '@reading-habit/server/settings';
import { runWithContext, type AdminCommand } from './command';

const PROGRESS_INTERVAL_MS = 2000;

function formatCounts(counts: LoadCounts): string {
  return Object.entries(counts)
    .map(([outcome, count]) => `${count.toLocaleString('en')} ${outcome}`)
    .join(', ');
}

function createConsoleListener(sourceName: string): LoadListener {
  let lastPrintedAt = performance.now();
  return {
    onProblem: (message) => console.error(`${sourceName}: ${message}`),
    onProgress(counts) {
      if (performance.now() - lastPrintedAt < PROGRESS_INTERVAL_MS) return;
      lastPrintedAt = performance.now();
      const recordCount = Object.values(counts).reduce((total, count) => total + count);
      console.log(`${sourceName}: ${recordCount.toLocaleString('en')} records loaded so far`);
    },
  };
}

export const catalogueCommand: AdminCommand = {
  name: 'catalogue',
  usage: 'catalogue FILE…',
  async run(filePaths, environment) {
    if (filePaths.length === 0)
      throw new OperatorError(`Expected "${this.usage}", received no FILE`);
    await runWithContext(environment, async (context) => {
      for (const filePath of filePaths) {
        const counts = await loadCatalogueFile(context, filePath, createConsoleListener(filePath));
        console.log(`${filePath}: ${formatCounts(counts)}`);
      }
    });
  },
};
