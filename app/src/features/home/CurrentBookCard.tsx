import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { BookCover } from '../../ui/BookCover';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { BookHeading } from '../log/BookHeading';
import { EntryProgress } from '../log/EntryProgress';
import type { EntryEditorProps } from '../log/entryProps';
import { messages as logMessages } from '../log/messages';
import { openEntry } from '../log/navigation';
import { ProgressForm } from '../log/ProgressForm';
import { SessionSheet } from '../log/SessionSheet';
import { messages } from './messages';

export function CurrentBookCard(props: EntryEditorProps): ReactElement {
  const { logStore, entry, book } = props;
  const [openSheet, setOpenSheet] = useState<'progress' | 'session' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card>
      <Touchable onPress={() => openEntry(entry.id)}>
        <Row gap="lg" align="stretch">
          <BookCover book={book} width={88} />
          <Column grow gap="md" style={{ justifyContent: 'space-between' }}>
            <Column gap="xs">
              <Text variant="overline" color="muted">
                {messages.readingNow}
              </Text>
              <BookHeading book={book} variant="title" numberOfLines={3} />
            </Column>
            <EntryProgress entry={entry} book={book} />
          </Column>
        </Row>
      </Touchable>
      <Row align="stretch">
        <Button grow label={messages.logProgress} onPress={() => setOpenSheet('progress')} />
        <Button
          grow
          variant="quiet"
          icon={Plus}
          label={logMessages.addSession}
          onPress={() => setOpenSheet('session')}
        />
      </Row>

      <Sheet visible={openSheet === 'progress'} title={book.title} onClose={closeSheet}>
        <EntryProgress entry={entry} book={book} />
        <ProgressForm {...props} autoFocus onSaved={closeSheet} />
      </Sheet>
      {openSheet === 'session' && (
        <SessionSheet
          logStore={logStore}
          onSave={(fields) => logStore.addSession(entry.id, fields)}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
