import type { Decision, ReportTarget } from '@reading-habit/core/moderation/contract';
import type { ContentKind } from '@reading-habit/core/moderation/rules';
import type { Page, PageInput } from '@reading-habit/core/paging';
import type { Db } from '../db/database';
import { createId } from '../db/ids';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import { loadAuthors } from '../readers/summaries';
import type { Transaction } from '../transaction';
import type { DecisionRow } from './tables';
import { REPORT_TARGETS } from './targets';

const selectDecisionPage = prepareQuery((db, params: PageParams) =>
  db
    .selectFrom('decisions')
    .leftJoin('reportedItems as item', 'item.id', 'decisions.itemId')
    .selectAll('decisions')
    .select(['item.targetType', 'item.targetId', 'item.status as itemStatus'])
    .$call(limitToPage('decisions.createdAt', 'decisions.id', params)),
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

async function getContentKind(
  db: Db,
  { targetType, targetId }: ReportTarget,
): Promise<ContentKind> {
  const content = await REPORT_TARGETS[targetType].findContent(db, targetId);
  return content?.kind ?? targetType;
}

export async function listDecisions(db: Db, pageInput: PageInput): Promise<Page<Decision>> {
  const rows = await selectDecisionPage(db, toPageParams(pageInput));
  const userIds = rows.flatMap((row) => [row.moderatorId, row.userId]);
  const getAuthor = await loadAuthors(db, userIds);
  const page = toPage(rows, pageInput, async ({ targetType, targetId, ...row }) => {
    const target = targetType && targetId ? { targetType, targetId } : null;
    return {
      id: row.id,
      action: row.action,
      moderator: getAuthor(row.moderatorId),
      reader: getAuthor(row.userId),
      target,
      kind: target && (await getContentKind(db, target)),
      detail: row.detail,
      canRestore: row.action === 'hide' && row.itemStatus === 'hidden',
      createdAt: row.createdAt,
    };
  });
  return { ...page, items: await Promise.all(page.items) };
}
