import type { Decision } from '@reading-habit/core/moderation/contract';
import type { Page, PageInput } from '@reading-habit/core/paging';
import type { Db } from '../db/database';
import { createId } from '../db/ids';
import { isOlderThanCursor, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import { loadAuthors } from '../readers/summaries';
import type { Transaction } from '../transaction';
import type { DecisionRow } from './tables';

const selectDecisionPage = prepareQuery((db, params: PageParams) =>
  db
    .selectFrom('decisions')
    .leftJoin('reportedItems as item', 'item.id', 'decisions.itemId')
    .selectAll('decisions')
    .select(['item.targetType', 'item.targetId', 'item.status as itemStatus'])
    .where(isOlderThanCursor('decisions.createdAt', 'decisions.id', params))
    .orderBy('decisions.createdAt', 'desc')
    .orderBy('decisions.id', 'desc')
    .limit(params.rowLimit),
);

export async function recordDecision(
  tx: Transaction,
  decision: Omit<DecisionRow, 'id' | 'createdAt'>,
): Promise<void> {
  await tx.db
    .insertInto('decisions')
    .values({ ...decision, id: createId(), createdAt: tx.now })
    .execute();
}

export async function listDecisions(db: Db, pageInput: PageInput): Promise<Page<Decision>> {
  const rows = await selectDecisionPage(db, toPageParams(pageInput));
  const userIds = rows.flatMap((row) => [row.moderatorId, row.userId]);
  const getAuthor = await loadAuthors(db, userIds);
  return toPage(rows, pageInput, ({ targetType, targetId, ...row }) => ({
    id: row.id,
    action: row.action,
    moderator: getAuthor(row.moderatorId),
    reader: getAuthor(row.userId),
    target: targetType && targetId ? { targetType, targetId } : null,
    detail: row.detail,
    canRestore: row.action === 'hide' && row.itemStatus === 'hidden',
    createdAt: row.createdAt,
  }));
}
