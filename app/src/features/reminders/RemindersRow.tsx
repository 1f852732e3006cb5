import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { messages } from './messages';
import { useReminders } from './queries';
import { formatReminderSummary } from './reminderText';

/** Summarises the reader's reminders, and opens their screen. */
export function RemindersRow(): ReactElement {
  const reminders = useReminders().data?.items ?? [];
  return (
    <ListRow
      icon={AlarmClock}
      title={messages.link}
      subtitle={formatReminderSummary(reminders)}
      onPress={() => router.push('/reminder-settings')}
    />
  );
}
