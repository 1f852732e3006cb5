import type { LogEntry, PrivateBook, ReadingSession } from '@reading-habit/core/log/rows';
import { getProgressPercent, parseEntryId } from '@reading-habit/core/log/rules';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { messages as serviceMessages } from '../../services/messages';
import { Button, type ButtonAction } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { useConfirm } from '../../ui/confirm';
import { formatLocalDate } from '../../ui/format';
import { Text } from '../../ui/Text';
import { joinDetails } from '../books/bookText';
import { PrivateBookSheet } from '../privateBooks/PrivateBookSheet';
import type { LogStore } from './LogStore';
import { formatEntryDates, formatSessionAmount } from './logText';
import { messages } from './messages';
import { saveEdit } from './saveEdit';
import { SessionSheet } from './SessionSheet';

interface RejectedRowsProps {
  logStore: LogStore;
  /** Without it, the rejected rows of the whole log are shown. */
  entryId?: string;
}

/** Shows each edit that the server rejected, as it was typed, to correct or discard. */
export const RejectedRows = observer(function RejectedRows({
  logStore,
  entryId,
}: RejectedRowsProps): ReactElement {
  const [editedSession, setEditedSession] = useState<ReadingSession | null>(null);
  const [editedBook, setEditedBook] = useState<PrivateBook | null>(null);
  const isInScope = (id: string): boolean => entryId === undefined || id === entryId;
  const getTitle = (id: string): string | undefined =>
    logStore.getBook(parseEntryId(id)?.bookId ?? '')?.title;
  const books = entryId === undefined ? logStore.listRejectedRows('privateBooks') : [];
  const notes = entryId === undefined ? logStore.listRejectedRows('notes') : [];
  const entries = logStore.listRejectedRows('entries').filter(({ row }) => isInScope(row.id));
  const sessions = logStore
    .listRejectedRows('sessions')
    .filter(({ row }) => isInScope(row.entryId));

  return (
    <>
      {books.map(({ row, code }) => (
        <RejectionCard
          key={row.id}
          code={code}
          summary={joinDetails([row.title, row.authors.join(', ')])}
          correction={{ label: messages.correct, onPress: () => setEditedBook(row) }}
          onDiscard={() => logStore.discardRejectedRow('privateBooks', row.id)}
        />
      ))}
      {entries.map(({ row, code }) => (
        <RejectionCard
          key={row.id}
          code={code}
          summary={joinDetails([getTitle(row.id), summarizeEntry(row)])}
          correction={{
            label: messages.retry,
            onPress: () => saveEdit(() => logStore.retryRejectedEntry(row)),
          }}
          onDiscard={() => logStore.discardRejectedRow('entries', row.id)}
        />
      ))}
      {sessions.map(({ row, code }) => (
        <RejectionCard
          key={row.id}
          code={code}
          summary={joinDetails([
            getTitle(row.entryId),
            formatLocalDate(row.date),
            formatSessionAmount(row),
          ])}
          note={row.note}
          correction={{ label: messages.correct, onPress: () => setEditedSession(row) }}
          onDiscard={() => logStore.discardRejectedRow('sessions', row.id)}
        />
      ))}
      {notes.map(({ row, code }) => (
        <RejectionCard
          key={row.id}
          code={code}
          summary={joinDetails([logStore.getBook(row.bookId)?.title, messages.note])}
          note={row.text}
          correction={{
            label: messages.retry,
            onPress: () => saveEdit(() => logStore.recordEditor.updateNote(row, row)),
          }}
          onDiscard={() => logStore.discardRejectedRow('notes', row.id)}
        />
      ))}
      {editedBook && (
        <PrivateBookSheet
          logStore={logStore}
          book={editedBook}
          onClose={() => setEditedBook(null)}
        />
      )}
      {editedSession && (
        <SessionSheet
          logStore={logStore}
          session={editedSession}
          isRejected
          onSave={(fields) => logStore.correctRejectedSession(editedSession, fields)}
          onClose={() => setEditedSession(null)}
        />
      )}
    </>
  );
});

function summarizeEntry(entry: LogEntry): string {
  return joinDetails([
    messages.statuses[entry.status],
    messages.percentValue(getProgressPercent(entry)),
    formatEntryDates(entry),
  ]);
}

interface RejectionCardProps {
  code: string;
  summary: string;
  note?: string | null;
  correction: ButtonAction;
  onDiscard: () => Promise<void>;
}

function RejectionCard({
  code,
  summary,
  note,
  correction,
  onDiscard,
}: RejectionCardProps): ReactElement {
  const confirm = useConfirm();
  async function confirmDiscard(): Promise<void> {
    if (await confirm(messages.discardConfirmation)) await saveEdit(onDiscard);
  }
  return (
    <Card>
      <Column role="alert">
        <Text variant="label" color="danger">
          {serviceMessages.saveFailed}
        </Text>
        <Text variant="caption" color="muted">
          {messages.rejectionReasons[code] ?? messages.rejectionFallback}
        </Text>
      </Column>
      <Text>{summary}</Text>
      {note ? (
        <Text variant="prose" selectable>
          {note}
        </Text>
      ) : null}
      <ButtonRow>
        <Button grow variant="quiet" {...correction} />
        <Button grow variant="danger" label={messages.discard} onPress={confirmDiscard} />
      </ButtonRow>
    </Card>
  );
}
