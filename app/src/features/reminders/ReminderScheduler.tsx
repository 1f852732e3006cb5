import type { Reminder } from '@reading-habit/core/reminders/contract';
import { listWeeklyTriggers } from '@reading-habit/core/reminders/rules';
import { useMutation } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { useEffect, useState } from 'react';
import { replaceWeeklyNotifications } from '../../device/notifications';
import { useAccount, useAppServices } from '../../services/hooks';
import { useNotificationPermission } from '../../services/NotificationProvider';
import { useLiveTopic } from '../../services/useLiveTopic';
import { messages } from './messages';
import { useReminderCache, useReminders } from './queries';

const NOTIFICATION_CONTENT = { ...messages.notification, route: '/current-book' };
const NO_REMINDERS: Reminder[] = [];

function scheduleReminders(reminders: Reminder[]): Promise<void> {
  return replaceWeeklyNotifications(
    listWeeklyTriggers(reminders).map((trigger) => ({ ...NOTIFICATION_CONTENT, ...trigger })),
  );
}

/** Reads the device's zone again whenever the app enters or leaves the foreground. */
function useTimeZone(): string {
  const { device, connectivity } = useAppServices();
  const [timeZone, setTimeZone] = useState(() => device.clock.getTimeZone());
  useEffect(
    () =>
      reaction(
        () => connectivity.isForeground,
        () => setTimeZone(device.clock.getTimeZone()),
      ),
    [connectivity, device],
  );
  return timeZone;
}

/** Keeps the device's scheduled notifications equal to the account's reminders. A guest has none. */
export function ReminderScheduler(): null {
  const account = useAccount();
  const storedReminders = useReminders().data?.items;
  const reminders = account ? storedReminders : NO_REMINDERS;
  const { permission } = useNotificationPermission();
  const timeZone = useTimeZone();

  const { invalidateReminders } = useReminderCache();
  useLiveTopic(account && `user:${account.id}`, {
    onSubscribed: invalidateReminders,
    onEvent({ type }) {
      if (type === 'reminders.changed') invalidateReminders();
    },
  });

  // Mutations of one scope run in order, so two schedules never interleave.
  const { mutate: replaceSchedule } = useMutation({
    mutationFn: scheduleReminders,
    scope: { id: 'reminderSchedule' },
  });
  // iOS refuses requests made without `permission`. Android fixes each alarm as an instant, which
  // is wrong in another `timeZone`. Until `reminders` has loaded, the previous schedule stays.
  useEffect(() => {
    if (reminders && permission) replaceSchedule(reminders);
  }, [reminders, permission, timeZone, replaceSchedule]);
  return null;
}
