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
import type { SessionFields } from './LogStore';
import { formatSessionTotals } from './logText';
import { messages } from './messages';
import { OtherReads } from './OtherReads';
import { RejectedRows } from './RejectedRows';
import { SessionCard } from './SessionCard';
import { SessionSheet } from './SessionSheet';

/** The entry screen's content: a list of sessions, with everything else as its header. */
export const EntryDetails = observer(function EntryDetails(props: EntryEditorProps): ReactElement {
  const { logStore, entry, book } = props;
  const [sessionSheet, setSessionSheet] = useState<{ session?: ReadingSession } | null>(null);
  const sessions = logStore.listSessions(entry.id);

  function saveSession(fields: SessionFields): Promise<unknown> {
    const session = sessionSheet?.session;
    return session
      ? logStore.updateSession(session.id, fields)
      : logStore.addSession(entry.id, fields);
  }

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
          action={{ label: messages.addSession, icon: Plus, onPress: () => setSessionSheet({}) }}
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
            onEdit={() => setSessionSheet({ session })}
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
      {sessionSheet && (
        <SessionSheet
          logStore={logStore}
          session={sessionSheet.session}
          onSave={saveSession}
          onClose={() => setSessionSheet(null)}
        />
      )}
    </>
  );
});
