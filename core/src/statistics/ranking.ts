export interface RankedName {
  name: string;
  count: number;
}

/** Returns the commonest name first. Names with one key count together, under the first spelling. */
export function rankNames(names: readonly string[], toKey: (name: string) => string): RankedName[] {
  // Counting spellings first calls `toKey`, which is slow, once for each.
  const countsBySpelling = new Map<string, number>();
  for (const name of names) countsBySpelling.set(name, (countsBySpelling.get(name) ?? 0) + 1);

  const rankedByKey = new Map<string, RankedName>();
  for (const [name, count] of countsBySpelling) {
    const key = toKey(name);
    const ranked = rankedByKey.get(key) ?? { name, count: 0 };
    rankedByKey.set(key, { name: ranked.name, count: ranked.count + count });
  }
  return [...rankedByKey.values()].sort((a, b) => b.count - a.count);
}

/** Returns the first item with the greatest value, or undefined when no value is above 0. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): Item | undefined {
  let maxItem: Item | undefined;
  let maxValue = 0;
  for (const item of items) {
    const value = getValue(item) ?? 0;
    if (value > maxValue) [maxItem, maxValue] = [item, value];
  }
  return maxItem;
}
