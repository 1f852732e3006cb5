import type { Note } from '@reading-habit/core/log/rows';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import type { EntryEditorProps } from '../log/entryProps';
import { messages } from './messages';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';
import type { NoteFields } from './RecordEditor';

const INITIAL_NOTE_COUNT = 3;
const NOTE_PAGE_SIZE = 20;

export const NotesSection = observer(function NotesSection({
  logStore,
  book,
}: Omit<EntryEditorProps, 'entry'>): ReactElement {
  const [sheet, setSheet] = useState<{ note?: Note } | null>(null);
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTE_COUNT);
  const { recordEditor } = logStore;
  const notes = logStore.listNotes(book.id);

  function saveNote(fields: NoteFields): Promise<void> {
    return sheet?.note
      ? recordEditor.updateNote(sheet.note, fields)
      : recordEditor.addNote(book.id, fields);
  }

  return (
    <>
      <Column>
        <SectionHeader
          title={messages.notes}
          action={{ label: messages.addNote, icon: Plus, onPress: () => setSheet({}) }}
        />
        {notes.length === 0 && (
          <Text variant="caption" color="muted">
            {messages.noNotes}
          </Text>
        )}
      </Column>
      {notes.slice(0, visibleCount).map((note) => (
        <NoteCard
          key={note.id}
          note={note}
          onEdit={() => setSheet({ note })}
          onDelete={() => recordEditor.deleteNote(note)}
        />
      ))}
      {notes.length > visibleCount && (
        <Button
          variant="text"
          label={messages.showMoreNotes(notes.length - visibleCount)}
          onPress={() => setVisibleCount(visibleCount + NOTE_PAGE_SIZE)}
        />
      )}
      {sheet && <NoteSheet note={sheet.note} onSave={saveNote} onClose={() => setSheet(null)} />}
    </>
  );
});
