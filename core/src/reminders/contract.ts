import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { createPageSchema } from '../paging';
import { createIntegerSchema, emptyInputSchema, idSchema } from '../schemas';
import { normalizeWeekdays, WEEKDAYS } from './rules';

export const reminderScheduleSchema = v.object({
  time: v.pipe(
    v.string(),
    v.isoTime('Expected a 24-hour time as HH:mm'),
    v.description('A wall-clock time, HH:mm, in whichever zone the device is in'),
  ),
  weekdays: v.pipe(
    v.array(createIntegerSchema(0, 6)),
    v.minLength(1, 'Choose at least one day'),
    v.maxLength(WEEKDAYS.length),
    v.description('0 is Sunday'),
    v.transform(normalizeWeekdays),
  ),
});
export type ReminderSchedule = v.InferOutput<typeof reminderScheduleSchema>;

const reminderSchema = v.object({
  id: v.string(),
  time: v.string(),
  /** Distinct and ascending. 0 is Sunday. */
  weekdays: v.array(v.number()),
  enabled: v.boolean(),
});
export type Reminder = v.InferOutput<typeof reminderSchema>;

/** Published on the owner's user topic, so that their other devices reschedule. */
export interface ReminderEvent {
  type: 'reminders.changed';
}

export const reminderEndpoints = {
  listReminders: {
    summary: "List all of the reader's reminders, earliest time first",
    method: 'GET',
    path: '/reminders',
    access: 'reader',
    input: emptyInputSchema,
    output: createPageSchema(reminderSchema),
  },
  createReminder: {
    summary: 'Add a reading reminder',
    method: 'POST',
    path: '/reminders',
    access: 'reader',
    input: v.object({ ...reminderScheduleSchema.entries, enabled: v.optional(v.boolean(), true) }),
    output: reminderSchema,
    status: 201,
    errors: ['limit_exceeded'],
  },
  updateReminder: {
    summary: 'Change a reminder. An absent field is unchanged',
    method: 'PATCH',
    path: '/reminders/:reminderId',
    access: 'reader',
    input: v.object({
      reminderId: idSchema,
      ...v.partial(reminderScheduleSchema).entries,
      enabled: v.optional(v.boolean()),
    }),
    output: reminderSchema,
    errors: ['not_found'],
  },
  deleteReminder: {
    summary: 'Delete a reminder',
    method: 'DELETE',
    path: '/reminders/:reminderId',
    access: 'reader',
    input: v.object({ reminderId: idSchema }),
    errors: ['not_found'],
  },
} satisfies Endpoints;
