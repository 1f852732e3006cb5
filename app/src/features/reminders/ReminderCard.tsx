import type { Reminder } from '@reading-habit/core/reminders/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNotificationPermission } from '../../services/NotificationProvider';
import { useApiMutation } from '../../services/useApiMutation';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { messages } from './messages';
import { useReminderCache } from './queries';
import { formatWeekdays } from './reminderText';

interface ReminderCardProps {
  reminder: Reminder;
  onEdit: () => void;
}

export function ReminderCard({ reminder, onEdit }: ReminderCardProps): ReactElement {
  const { requestPermission } = useNotificationPermission();
  const { upsertReminder } = useReminderCache();
  const updateReminder = useApiMutation('updateReminder', { onSuccess: upsertReminder });
  const pendingEnabled = updateReminder.isPending ? updateReminder.variables.enabled : undefined;
  const weekdayText = formatWeekdays(reminder.weekdays);

  function saveEnabled(enabled: boolean): void {
    if (enabled) void requestPermission();
    updateReminder.mutate({ reminderId: reminder.id, enabled });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={messages.editAt(reminder.time, weekdayText)}
        onPress={() => onEdit()}
        style={styles.schedule}
      >
        <Row>
          <Text variant="display" color={reminder.enabled ? 'text' : 'muted'}>
            {reminder.time}
          </Text>
          <Icon icon={Pencil} size={16} color="muted" />
        </Row>
        <Text color="muted">{weekdayText}</Text>
      </Touchable>
      <SwitchRow
        hideLabel
        label={`${reminder.time}, ${weekdayText}`}
        value={pendingEnabled ?? reminder.enabled}
        onChange={saveEnabled}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  schedule: { flex: 1, borderRadius: radius.sm },
});
