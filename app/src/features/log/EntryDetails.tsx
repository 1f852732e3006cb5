import type { ReadingSession } from '@reading-habit/core/log/rows';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { NotesSection } from '../records/NotesSection';
import { EntryOverview } from './EntryOverview';
import type { EntryEditorProps } from './entryProps';
import { formatSessionTotals } from './logText';
import { messages } from './messages';
import { NewSessionSheet } from './NewSessionSheet';
import { ObservedEntry } from './ObservedEntry';
import { SessionCard } from './SessionCard';
import { SessionSheet } from './SessionSheet';

interface EntryDetailsProps extends Omit<EntryEditorProps, 'entry'> {
  entryId: string;
}

/** The entry screen's content: a list of sessions, with everything else as its header. */
export const EntryDetails = observer(function EntryDetails({
  logStore,
  entryId,
  book,
}: EntryDetailsProps): ReactElement {
  const [isAddingSession, setIsAddingSession] = useState(false);
  const [editedSession, setEditedSession] = useState<ReadingSession | null>(null);
  const sessions = logStore.listSessions(entryId);

  const header = (
    <>
      <ObservedEntry logStore={logStore} entryId={entryId}>
        {(entry) => <EntryOverview logStore={logStore} entry={entry} book={book} />}
      </ObservedEntry>
      <NotesSection logStore={logStore} book={book} />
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
      {isAddingSession && (
        <ObservedEntry logStore={logStore} entryId={entryId}>
          {(entry) => (
            <NewSessionSheet
              logStore={logStore}
              entry={entry}
              book={book}
              onClose={() => setIsAddingSession(false)}
            />
          )}
        </ObservedEntry>
      )}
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
