import type { ReadingSession } from '@reading-habit/core/log/rows';
import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { NotesSection } from '../records/NotesSection';
import { RecordCard } from '../records/RecordCard';
import { OwnReviewCard } from '../reviews/OwnReviewCard';
import { ReadAlongActions } from '../thoughts/ReadAlongActions';
import { UnlockBanner } from '../thoughts/UnlockBanner';
import { EntryControls } from './EntryControls';
import type { EntryEditorProps } from './entryProps';
import { EntrySummary } from './EntrySummary';
import { formatSessionTotals } from './logText';
import { messages } from './messages';
import { NewSessionSheet } from './NewSessionSheet';
import { OtherReads } from './OtherReads';
import { RejectedRows } from './RejectedRows';
import { SessionCard } from './SessionCard';
import { SessionSheet } from './SessionSheet';

/** The entry screen's content: a list of sessions, with everything else as its header. */
export const EntryDetails = observer(function EntryDetails(props: EntryEditorProps): ReactElement {
  const { logStore, entry, book } = props;
  const [isAddingSession, setIsAddingSession] = useState(false);
  const [editedSession, setEditedSession] = useState<ReadingSession | null>(null);
  const sessions = logStore.listSessions(entry.id);

  const header = (
    <>
      <EntrySummary {...props} />
      <RejectedRows logStore={logStore} entryId={entry.id} />
      <EntryControls {...props} />
      <UnlockBanner bookId={book.id} />
      {entry.status !== 'want' && <ReadAlongActions bookId={book.id} />}
      <RecordCard {...props} />
      {entry.status !== 'want' && !isPrivateBookId(book.id) && <OwnReviewCard bookId={book.id} />}
      <OtherReads entries={logStore.listReads(book.id).filter(({ id }) => id !== entry.id)} />
      <NotesSection {...props} />
      <Column>
        <SectionHeader
          title={messages.sessions}
          action={{
            label: messages.addSession,
            icon: Plus,
            onPress: () => setIsAddingSession(true),
          }}
        />
        {sessions.length > 0 && (
          <Text variant="caption" color="muted">
            {formatSessionTotals(sessions)}
          </Text>
        )}
      </Column>
    </>
  );

  return (
    <>
      <List
        items={sessions}
        getKey={(session) => session.id}
        renderItem={(session) => (
          <SessionCard
            session={session}
            onEdit={() => setEditedSession(session)}
            onDelete={() => logStore.deleteSession(session.id)}
          />
        )}
        header={header}
        empty={{
          icon: Clock,
          title: messages.noSessionsTitle,
          message: messages.noSessionsMessage,
        }}
        onRefresh={() => logStore.syncNow()}
      />
      {isAddingSession && <NewSessionSheet {...props} onClose={() => setIsAddingSession(false)} />}
      {editedSession && (
        <SessionSheet
          logStore={logStore}
          session={editedSession}
          onSave={(fields) => logStore.updateSession(editedSession.id, fields)}
          onClose={() => setEditedSession(null)}
        />
      )}
    </>
  );
});
