import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type {
  ImportError,
  ImportProblem,
  ImportReport,
  ImportSummary,
} from '@reading-habit/core/imports/contract';
import { ACTIVE_IMPORT_STATUSES } from '@reading-habit/core/imports/rules';
import type { Page, PageInput } from '@reading-habit/core/paging';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams } from '../db/paging';
import { messages } from './messages';
import type { ImportRow } from './tables';

export type ImportKey = Pick<ImportRow, 'id' | 'userId'>;

const SUMMARY_COLUMNS = [
  'id',
  'fileName',
  'status',
  'error',
  'rows',
  'imported',
  'privateRows',
  'unchangedRows',
  'keptBooks',
  'createdAt',
] as const;

function toSummary(row: Pick<ImportRow, (typeof SUMMARY_COLUMNS)[number]>): ImportSummary {
  // A failure is reported only once its rollback is complete.
  if (row.error && row.status === 'undoing') return { ...row, status: 'running', error: null };
  return { ...row, error: row.error ? (JSON.parse(row.error) as ImportError) : null };
}

export async function getImportReport(db: Db, { id, userId }: ImportKey): Promise<ImportReport> {
  const row = await db
    .selectFrom('imports')
    .select([...SUMMARY_COLUMNS, 'problems', 'problemCount'])
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw createNotFoundError('import', id);
  const { problems, problemCount, ...summary } = row;
  return { ...toSummary(summary), problems: JSON.parse(problems) as ImportProblem[], problemCount };
}

/** Omits failed imports, which changed nothing. */
export async function listImports(
  db: Db,
  userId: string,
  input: PageInput,
): Promise<Page<ImportSummary>> {
  const params = toPageParams(input);
  const rows = await db
    .selectFrom('imports')
    .select(SUMMARY_COLUMNS)
    .where('userId', '=', userId)
    .where('status', '!=', 'failed')
    .$call(limitToPage('createdAt', 'id', params))
    .execute();
  return toPage(rows, input, toSummary);
}

export async function assertNoActiveImport(db: Db, userId: string): Promise<void> {
  const activeImport = await db
    .selectFrom('imports')
    .select('id')
    .where('status', 'in', ACTIVE_IMPORT_STATUSES)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (activeImport) throw new ApiError('import_active', messages.importActive);
}

/** Omits the imports of accounts that are being deleted. */
export function listActiveImports(db: Db): Promise<ImportKey[]> {
  return db
    .selectFrom('imports')
    .leftJoin('users', 'users.id', 'imports.userId')
    .select(['imports.id', 'imports.userId'])
    .where('imports.status', 'in', ACTIVE_IMPORT_STATUSES)
    .where('users.deletionRequestedAt', 'is', null)
    .execute();
}
