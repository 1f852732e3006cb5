import type { Note } from '@reading-habit/core/log/rows';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionMenu } from '../../ui/ActionMenu';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { useConfirm } from '../../ui/confirm';
import { formatTimestamp } from '../../ui/format';
import { InlineButton } from '../../ui/InlineButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { joinDetails } from '../books/bookText';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';

const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 6;

interface NoteCardProps {
  note: Note;
  onEdit: () => void;
  onDelete: () => Promise<void>;
}

export function NoteCard({ note, onEdit, onDelete }: NoteCardProps): ReactElement {
  const styles = useStyles();
  const confirm = useConfirm();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = note.text.length > MAX_UNCOLLAPSED_LENGTH;
  const typeName = messages.noteTypes[note.type];
  const pageText = note.page === null ? null : messages.pageNumber(note.page);

  async function confirmDeletion(): Promise<void> {
    const title = messages.deleteNoteTitle(typeName);
    const isConfirmed = await confirm({ title, confirmLabel: messages.delete, destructive: true });
    if (isConfirmed) await saveEdit(onDelete);
  }

  return (
    <Card>
      <Row style={styles.header}>
        <Column grow>
          <Text variant="caption" color="muted">
            {joinDetails([typeName, pageText, formatTimestamp(note.createdAt)])}
          </Text>
        </Column>
        <ActionMenu
          label={messages.noteOptions(typeName)}
          actions={[
            { label: messages.editNote(typeName), icon: PenLine, onPress: onEdit },
            {
              label: messages.deleteNote(typeName),
              icon: Trash,
              destructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      </Row>
      <View style={note.type === 'quote' && styles.quote}>
        <Text
          variant="prose"
          selectable
          numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        >
          {note.text}
        </Text>
      </View>
      {isLong && (
        <InlineButton
          label={isExpanded ? messages.showLess : messages.readMore}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));
