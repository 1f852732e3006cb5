import type { LogEntry } from '@reading-habit/core/log/rows';
import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { useReader } from '../../services/hooks';
import { getFeaturedEntry } from './featuredEntry';

/** While Home is covered, an edit is painted elsewhere first. The caller must be a MobX observer. */
export function useFeaturedEntry(): LogEntry | undefined {
  const reader = useReader();
  const entry = reader ? getFeaturedEntry(reader) : undefined;
  const deferredEntry = useDeferredValue(entry);
  return useIsFocused() ? entry : deferredEntry;
}
