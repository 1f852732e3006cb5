import * as v from 'valibot';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './limits';
import { createQueryIntegerSchema, storableStringSchema } from './schemas';

const MAX_CURSOR_LENGTH = 256;

export interface Page<Item> {
  items: Item[];
  /** Opaque. Null on the last page. */
  nextCursor: string | null;
}

export interface PageInput {
  cursor?: string;
  limit: number;
}

/** Spread into the input of every paged endpoint. */
export const pageInputEntries = {
  cursor: v.optional(v.pipe(storableStringSchema, v.maxLength(MAX_CURSOR_LENGTH))),
  limit: v.optional(createQueryIntegerSchema(1, MAX_PAGE_SIZE), DEFAULT_PAGE_SIZE),
};

export function createPageSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Page<Item>> {
  return v.object({ items: v.array(itemSchema), nextCursor: v.nullable(v.string()) });
}
