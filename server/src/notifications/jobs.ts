import { DAY_MS, MINUTE_MS } from '@reading-habit/core/dates';
import { NOTIFICATION_RETENTION_DAYS } from '@reading-habit/core/notifications/rules';
import type { Context } from '../context';
import type { Job } from '../jobs/job';
import { scanInBatches } from '../jobs/scanInBatches';
import type { Push } from '../ports';
import { handlePushFailure } from './push';
import type { PushTicketRow } from './tables';

const BATCH_SIZE = 1000;

// A push service needs up to about 15 minutes to write a receipt, and keeps it for a day.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_TTL_MS = DAY_MS;

export const pruneNotificationsJob: Job = {
  name: 'pruneNotifications',
  intervalMs: DAY_MS,
  async run(context) {
    const batchQuery = context.db
      .selectFrom('notifications')
      .select('id')
      .where('createdAt', '<=', context.clock.now() - NOTIFICATION_RETENTION_DAYS * DAY_MS)
      .limit(BATCH_SIZE);
    for await (const rows of scanInBatches(context, () => batchQuery.execute())) {
      const ids = rows.map(({ id }) => id);
      await context.transaction((tx) =>
        tx.db.deleteFrom('notifications').where('id', 'in', ids).execute(),
      );
    }
  },
};

/** A ticket with no receipt yet stays for the next run. */
async function applyReceipts(
  context: Context,
  push: Push,
  tickets: PushTicketRow[],
): Promise<void> {
  const receipts = await push.getReceipts(tickets.map(({ receiptId }) => receiptId));
  if (receipts.size === 0) return;
  for (const ticket of tickets) {
    const receipt = receipts.get(ticket.receiptId);
    if (receipt && receipt.status !== 'delivered')
      await handlePushFailure(context, receipt, ticket);
  }
  await context.transaction((tx) =>
    tx.db
      .deleteFrom('pushTickets')
      .where('receiptId', 'in', [...receipts.keys()])
      .execute(),
  );
}

export const checkPushReceiptsJob: Job = {
  name: 'checkPushReceipts',
  intervalMs: RECEIPT_DELAY_MS,
  async run(context) {
    const now = context.clock.now();
    await context.transaction((tx) =>
      tx.db
        .deleteFrom('pushTickets')
        .where('sentAt', '<=', now - RECEIPT_TTL_MS)
        .execute(),
    );
    if (!context.push) return;

    const batches = scanInBatches<PushTicketRow>(context, (lastTicket) =>
      context.db
        .selectFrom('pushTickets')
        .selectAll()
        .where('receiptId', '>', lastTicket?.receiptId ?? '')
        .where('sentAt', '<=', now - RECEIPT_DELAY_MS)
        .orderBy('receiptId')
        .limit(BATCH_SIZE)
        .execute(),
    );
    for await (const tickets of batches) await applyReceipts(context, context.push, tickets);
  },
};
