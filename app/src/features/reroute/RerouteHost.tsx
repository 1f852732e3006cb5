import { useEffect, useState, type ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import type { LogStore } from '../log/LogStore';
import { ReroutePrompt } from './ReroutePrompt';

/** Offers a reroute whenever a book is dropped on this device, on whichever screen. */
export function RerouteHost(): ReactElement | null {
  const logStore = useReader()?.logStore;
  const [drop, setDrop] = useState<{ logStore: LogStore; bookId: string } | null>(null);
  useEffect(
    () => logStore?.subscribeToDrops((bookId) => setDrop({ logStore, bookId })),
    [logStore],
  );

  if (!drop || drop.logStore !== logStore) return null;
  const book = logStore.getBook(drop.bookId);
  return book ? <ReroutePrompt key={book.id} book={book} onClose={() => setDrop(null)} /> : null;
}
