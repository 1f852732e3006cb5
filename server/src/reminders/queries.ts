import type { Reminder } from '@reading-habit/core/reminders/contract';
import type { Db } from '../db/database';
import type { ReminderRow } from './tables';

function toReminder({ id, time, weekdays, enabled }: ReminderRow): Reminder {
  return { id, time, weekdays: JSON.parse(weekdays) as number[], enabled: enabled === 1 };
}

export function toReminderRow(
  { id, time, weekdays, enabled }: Reminder,
  userId: string,
): ReminderRow {
  return { id, userId, time, weekdays: JSON.stringify(weekdays), enabled: enabled ? 1 : 0 };
}

export async function listReminders(db: Db, userId: string): Promise<Reminder[]> {
  const rows = await db
    .selectFrom('reminders')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('time')
    .orderBy('id')
    .execute();
  return rows.map(toReminder);
}
