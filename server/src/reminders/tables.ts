export interface ReminderTables {
  reminders: {
    id: string;
    userId: string;
    /** HH:mm. */
    time: string;
    /** A JSON array of numbers. */
    weekdays: string;
    enabled: 0 | 1;
  };
}

export type ReminderRow = ReminderTables['reminders'];
