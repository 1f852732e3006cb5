import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  reminderScheduleSchema,
  type Reminder,
  type ReminderSchedule,
} from '@reading-habit/core/reminders/contract';
import { WEEKDAYS } from '@reading-habit/core/reminders/rules';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useNotificationPermission } from '../../services/NotificationProvider';
import { useApiMutation } from '../../services/useApiMutation';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { TimeField } from '../../ui/TimeField';
import { showToast } from '../../ui/toast';
import { FormSheet } from '../log/FormSheet';
import { messages } from './messages';
import { useReminderCache } from './queries';
import { WeekdayField } from './WeekdayField';

const DEFAULT_SCHEDULE: ReminderSchedule = { time: '21:00', weekdays: WEEKDAYS };

interface ReminderSheetProps {
  /** Absent for a new reminder. */
  reminder?: Reminder;
  onClose: () => void;
}

/** Saving enables the reminder, whatever the reader answers to the permission prompt. */
export function ReminderSheet({ reminder, onClose }: ReminderSheetProps): ReactElement {
  const confirm = useConfirm();
  const { requestPermission } = useNotificationPermission();
  const { upsertReminder, removeReminder } = useReminderCache();

  const { time, weekdays } = reminder ?? DEFAULT_SCHEDULE;
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(reminderScheduleSchema),
    defaultValues: { time, weekdays },
  });
  const { field: timeField } = useController({ control, name: 'time' });
  const { field: weekdaysField } = useController({ control, name: 'weekdays' });

  function handleSaved(savedReminder: Reminder): void {
    upsertReminder(savedReminder);
    showToast(messages.saved);
    onClose();
  }
  const createReminder = useApiMutation('createReminder', { onSuccess: handleSaved });
  const updateReminder = useApiMutation('updateReminder', { onSuccess: handleSaved });
  const deleteReminder = useApiMutation('deleteReminder', {
    onSuccess(_, { reminderId }) {
      removeReminder(reminderId);
      showToast(messages.deleted);
      onClose();
    },
  });

  const submitSchedule = handleSubmit((schedule) => {
    void requestPermission();
    if (reminder) updateReminder.mutate({ ...schedule, reminderId: reminder.id, enabled: true });
    else createReminder.mutate(schedule);
  });

  async function confirmDeletion(reminderId: string): Promise<void> {
    if (await confirm(messages.deleteConfirmation)) deleteReminder.mutate({ reminderId });
  }

  return (
    <FormSheet
      title={reminder ? messages.edit : messages.add}
      submitLabel={messages.save}
      isDirty={formState.isDirty}
      isSubmitting={createReminder.isPending || updateReminder.isPending}
      onSubmit={submitSchedule}
      onClose={onClose}
    >
      <TimeField label={messages.time} value={timeField.value} onChange={timeField.onChange} />
      <WeekdayField
        value={weekdaysField.value}
        error={formState.errors.weekdays?.message}
        onChange={weekdaysField.onChange}
      />
      {reminder && (
        <Button
          variant="danger"
          icon={Trash}
          label={messages.delete}
          loading={deleteReminder.isPending}
          onPress={() => confirmDeletion(reminder.id)}
        />
      )}
    </FormSheet>
  );
}
