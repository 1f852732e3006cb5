import { useReader } from '../../services/hooks';
import type { EntryEditorProps } from '../log/entryProps';
import type { Timer, TimerStore } from './TimerStore';

export interface ActiveTimer extends EntryEditorProps {
  timerStore: TimerStore;
  timer: Timer;
}

/** Returns null without a timer, or once its entry is removed. The caller must be a MobX observer. */
export function useActiveTimer(): ActiveTimer | null {
  const reader = useReader();
  const timer = reader?.timerStore.timer;
  if (!reader || !timer) return null;

  const { logStore, timerStore } = reader;
  const entry = logStore.getEntry(timer.entryId);
  const book = entry && logStore.getBook(entry.bookId);
  return entry && book ? { logStore, timerStore, timer, entry, book } : null;
}
