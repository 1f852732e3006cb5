import type { ReadingSession } from '@reading-habit/core/log/rows';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { useConfirm } from '../../ui/confirm';
import { formatLocalDate } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatSessionAmount } from './logText';
import { messages } from './messages';
import { saveEdit } from './saveEdit';

interface SessionCardProps {
  session: ReadingSession;
  onEdit: () => void;
  onDelete: () => Promise<void>;
}

export function SessionCard({ session, onEdit, onDelete }: SessionCardProps): ReactElement {
  const confirm = useConfirm();
  const date = formatLocalDate(session.date);
  async function confirmDeletion(): Promise<void> {
    if (await confirm(messages.deleteSessionConfirmation)) await saveEdit(onDelete);
  }
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Column grow>
          <Text variant="label">{formatSessionAmount(session)}</Text>
          <Text variant="caption" color="muted">
            {date}
          </Text>
        </Column>
        <IconButton
          icon={PenLine}
          size={18}
          color="muted"
          label={messages.editSessionOn(date)}
          onPress={onEdit}
        />
        <IconButton
          icon={Trash}
          size={18}
          color="muted"
          label={messages.deleteSessionOn(date)}
          onPress={confirmDeletion}
        />
      </Row>
      {session.note ? (
        <Text variant="prose" selectable>
          {session.note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { gap: 0, marginRight: -spacing.md },
});
