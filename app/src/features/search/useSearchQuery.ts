import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

export function normalizeQuery(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the debounced query for a search field's `text`. Clearing the field applies at once. */
export function useSearchQuery(text: string): string {
  const query = normalizeQuery(text);
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedQuery(query), query ? DEBOUNCE_DELAY_MS : 0);
    return () => clearTimeout(timeout);
  }, [query]);
  return debouncedQuery;
}
