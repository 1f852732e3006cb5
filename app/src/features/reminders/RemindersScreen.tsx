import type { Reminder } from '@reading-habit/core/reminders/contract';
import { MAX_REMINDERS } from '@reading-habit/core/reminders/rules';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { HAS_SYSTEM_NOTIFICATIONS } from '../../device/notifications';
import { useIsOnline, useReader } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { SignInPrompt } from '../auth/SignInPrompt';
import { messages } from './messages';
import { PermissionBanner } from './PermissionBanner';
import { useReminders } from './queries';
import { ReminderCard } from './ReminderCard';
import { ReminderSheet } from './ReminderSheet';

export function RemindersScreen(): ReactElement {
  const reader = useReader();
  const isOnline = useIsOnline();
  const { data, isLoading, refetch } = useReminders();
  if (!reader) {
    return (
      <Screen title={messages.title}>
        <SignInPrompt
          icon={AlarmClock}
          title={messages.guestTitle}
          message={messages.guestMessage}
        />
      </Screen>
    );
  }
  if (data) return <ReminderListScreen reminders={data.items} />;
  return (
    <Screen title={messages.title}>
      {isLoading ? (
        <SkeletonRows count={2} />
      ) : (
        <ErrorState offline={!isOnline} onRetry={refetch} />
      )}
    </Screen>
  );
}

function ReminderListScreen({ reminders }: { reminders: Reminder[] }): ReactElement {
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<{ reminder?: Reminder } | null>(null);
  const footer =
    reminders.length < MAX_REMINDERS ? (
      <Button icon={Plus} label={messages.add} onPress={() => setSheet({})} />
    ) : (
      <Banner message={messages.limitReached(MAX_REMINDERS)} />
    );

  return (
    <Screen title={messages.title} footer={footer}>
      {!isOnline && <Banner icon={WifiOff} message={messages.offline} />}
      <PermissionBanner hasReminders={reminders.length > 0} />
      {reminders.length === 0 && (
        <EmptyState icon={AlarmClock} title={messages.emptyTitle} message={messages.emptyMessage} />
      )}
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} onEdit={() => setSheet({ reminder })} />
      ))}
      <Text variant="caption" color="muted" align="center">
        {HAS_SYSTEM_NOTIFICATIONS ? messages.introduction : messages.browserLimit}
      </Text>
      {sheet && <ReminderSheet reminder={sheet.reminder} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
