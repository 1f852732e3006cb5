import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const BATCH_SIZE = 100;

/** Splits work on a long list into batches, between which other requests are served. */
export async function* iterateInBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await yieldToEventLoop();
  }
}
