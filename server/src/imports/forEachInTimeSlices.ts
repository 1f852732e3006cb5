import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const TIME_SLICE_MS = 5;

/** Lets other requests run in between. Slices by time, because one row can cost as much as a thousand. */
export async function forEachInTimeSlices<Item>(
  items: Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  let sliceStartTime = performance.now();
  for (const item of items) {
    visitItem(item);
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  }
}
