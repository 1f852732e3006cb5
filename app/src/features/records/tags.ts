import type { LogEntry } from '@reading-habit/core/log/rows';
import { toTagKey } from '@reading-habit/core/records/rules';
import { rankNames } from '@reading-habit/core/statistics/ranking';

/** The chips that a sheet offers. Rarer tags are reached by typing. */
export const MAX_TAG_CHIPS = 40;

/** Returns the tags of `entries`, most used first. */
export function listTags(entries: readonly LogEntry[]): string[] {
  const tags = entries.flatMap((entry) => entry.tags);
  return rankNames(tags, toTagKey).map(({ name }) => name);
}
