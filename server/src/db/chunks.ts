/** Keeps a statement within both engines' parameter limits, at up to 32 parameters per item. */
const CHUNK_SIZE = 1000;

/** Runs a query over a list of any length, and concatenates the rows. An empty list runs none. */
export async function queryInChunks<Item, Row>(
  items: Item[],
  runQuery: (chunk: Item[]) => Promise<Row[]>,
): Promise<Row[]> {
  const results: Row[][] = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    results.push(await runQuery(items.slice(start, start + CHUNK_SIZE)));
  }
  return results.flat();
}
