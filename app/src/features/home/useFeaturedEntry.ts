import type { LogEntry } from '@reading-habit/core/log/rows';
import { useReader } from '../../services/hooks';
import { useActiveTimer } from '../timer/useActiveTimer';

/** The entry being timed, or else the current book's. The caller must be a MobX observer. */
export function useFeaturedEntry(): LogEntry | undefined {
  const logStore = useReader()?.logStore;
  return useActiveTimer()?.entry ?? logStore?.currentEntry;
}
