import type { Page } from '@reading-habit/core/paging';
import type { Reminder } from '@reading-habit/core/reminders/contract';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useReader } from '../../services/hooks';
import { createQueryFilter } from '../../services/queryKeys';
import { useApiQuery } from '../../services/useApiQuery';

export function useReminders(): UseQueryResult<Page<Reminder>> {
  return useApiQuery('listReminders', {}, { enabled: useReader() !== null, persist: true });
}

interface ReminderCache {
  upsertReminder(reminder: Reminder): void;
  removeReminder(reminderId: string): void;
  invalidateReminders(): void;
}

/** Shows a saved change at once. The refetch that follows updates the copy on the device. */
export function useReminderCache(): ReminderCache {
  const queryClient = useQueryClient();
  const filter = createQueryFilter('listReminders');
  const invalidateReminders = (): void => void queryClient.invalidateQueries(filter);

  function replaceReminder(reminderId: string, replacements: Reminder[]): void {
    queryClient.setQueriesData<Page<Reminder>>(filter, (page) => {
      if (!page) return page;
      const items = [...page.items.filter(({ id }) => id !== reminderId), ...replacements];
      items.sort((a, b) => a.time.localeCompare(b.time) || a.id.localeCompare(b.id));
      return { ...page, items };
    });
    invalidateReminders();
  }

  return {
    upsertReminder: (reminder) => replaceReminder(reminder.id, [reminder]),
    removeReminder: (reminderId) => replaceReminder(reminderId, []),
    invalidateReminders,
  };
}
