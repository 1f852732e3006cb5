import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type { reminderEndpoints } from '@reading-habit/core/reminders/contract';
import { MAX_REMINDERS } from '@reading-habit/core/reminders/rules';
import { lockUser } from '../accounts/queries';
import { createId } from '../db/ids';
import type { Handlers } from '../http/handler';
import type { Transaction } from '../transaction';
import { listReminders, toReminderRow } from './queries';

function publishChange(tx: Transaction, userId: string): void {
  tx.publish(`user:${userId}`, { type: 'reminders.changed' });
}

export const reminderHandlers: Handlers<typeof reminderEndpoints> = {
  listReminders: async (context, { viewer }) => ({
    items: await listReminders(context.db, viewer.id),
    nextCursor: null,
  }),

  createReminder: (context, { input, viewer }) =>
    context.transaction(async (tx) => {
      await lockUser(tx, viewer.id);
      const reminders = await listReminders(tx.db, viewer.id);
      if (reminders.length >= MAX_REMINDERS) {
        const message = `A reader can keep at most ${MAX_REMINDERS} reminders`;
        throw new ApiError('limit_exceeded', message);
      }

      const reminder = { id: createId(), ...input };
      await tx.db.insertInto('reminders').values(toReminderRow(reminder, viewer.id)).execute();
      publishChange(tx, viewer.id);
      return reminder;
    }),

  updateReminder: (context, { input: { reminderId, ...changes }, viewer }) =>
    context.transaction(async (tx) => {
      await lockUser(tx, viewer.id);
      const reminders = await listReminders(tx.db, viewer.id);
      const previous = reminders.find(({ id }) => id === reminderId);
      if (!previous) throw createNotFoundError('reminder', reminderId);

      const reminder = { ...previous, ...changes };
      await tx.db
        .updateTable('reminders')
        .set(toReminderRow(reminder, viewer.id))
        .where('id', '=', reminderId)
        .execute();
      publishChange(tx, viewer.id);
      return reminder;
    }),

  deleteReminder: (context, { input: { reminderId }, viewer }) =>
    context.transaction(async (tx) => {
      await tx.db
        .deleteFrom('reminders')
        .where('id', '=', reminderId)
        .where('userId', '=', viewer.id)
        .returning('id')
        .executeTakeFirstOrThrow(() => createNotFoundError('reminder', reminderId));
      publishChange(tx, viewer.id);
    }),
};
