export const MAX_HISTORY_LENGTH = 10;

/** Returns `history` with `query` first, and without any entry that differs from it by case alone. */
export function addToHistory(history: readonly string[], query: string): string[] {
  const otherQueries = history.filter((entry) => entry.toLowerCase() !== query.toLowerCase());
  return [query, ...otherQueries].slice(0, MAX_HISTORY_LENGTH);
}
