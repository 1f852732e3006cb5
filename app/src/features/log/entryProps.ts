import type { BookSummary } from '@reading-habit/core/books/contract';
import type { LogEntry } from '@reading-habit/core/log/rows';
import type { LogStore } from './LogStore';

export interface EntryViewProps {
  entry: LogEntry;
  book: BookSummary;
}

export interface EntryEditorProps extends EntryViewProps {
  logStore: LogStore;
}

export interface EntrySheetProps extends EntryEditorProps {
  onClose: () => void;
}
