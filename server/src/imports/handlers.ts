import type { importEndpoints } from '@reading-habit/core/imports/contract';
import { lockUser } from '../accounts/queries';
import type { Handlers } from '../http/handler';
import { createImport } from './createImport';
import { assertNoActiveImport, getImportReport, listImports } from './queries';
import { beginUndo, runImport } from './runner';

export const importHandlers: Handlers<typeof importEndpoints> = {
  async startImport(context, { file, input, viewer }) {
    const key = await createImport(context, viewer.id, { ...input, file });
    context.backgroundTasks.start('runImport', () => runImport(context, key));
    return { id: key.id };
  },

  listImports: (context, { input, viewer }) => listImports(context.db, viewer.id, input),

  getImport: (context, { input, viewer }) =>
    getImportReport(context.db, { id: input.importId, userId: viewer.id }),

  undoImport(context, { input, viewer }) {
    const key = { id: input.importId, userId: viewer.id };
    return context.transaction(async (tx) => {
      await lockUser(tx, viewer.id);
      const report = await getImportReport(tx.db, key);
      if (report.status !== 'running' && report.status !== 'done') return report;
      if (report.status === 'done') await assertNoActiveImport(tx.db, viewer.id);
      await beginUndo(tx, key);
      tx.afterCommit(() => runImport(context, key));
      return { ...report, status: 'undoing' };
    });
  },
};
