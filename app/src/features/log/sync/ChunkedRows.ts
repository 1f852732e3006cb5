import { v4 as createUuid } from 'uuid';
import type { RecordStorage, StorageChange } from '../../../services/device';
import type { Mutation } from './RevisionedRecords';

/** Keeps a typical chunk under 64 KB, above which Chromium stores a value in a file of its own. */
export const MAX_CHUNK_ROWS = 100;

interface RevisionedRow<Row> {
  revision: number;
  row: Row;
}

/**
 * Rows that are replaced but never removed, mirrored in memory and stored many to a record, because
 * reading a long log costs far more per record than per byte. Chunks are immutable and each has its
 * own key, so browser tabs never overwrite each other's. Loading keeps each id's highest revision.
 */
export class ChunkedRows<Row extends { id: string }> {
  private readonly currentById = new Map<string, RevisionedRow<Row>>();
  private chunksByKey = new Map<string, RevisionedRow<Row>[]>();

  constructor(private readonly collection: string) {}

  getRow(id: string): Row | undefined {
    return this.currentById.get(id)?.row;
  }

  listRows(): Row[] {
    return [...this.currentById.values()].map(({ row }) => row);
  }

  async prepareLoad(storage: RecordStorage): Promise<Mutation> {
    const chunksByKey = await storage.readCollection<RevisionedRow<Row>[]>(this.collection);
    const apply = (): void => {
      this.chunksByKey = chunksByKey;
      for (const chunk of chunksByKey.values()) {
        for (const item of chunk) {
          if (!this.isSuperseded(item)) this.currentById.set(item.row.id, item);
        }
      }
    };
    return { records: [], apply };
  }

  /** Rewrites the chunks that hold one of `rows` or have space. Call it at most once in a commit. */
  preparePut(rows: Row[], revision: number): Mutation {
    if (rows.length === 0) return { records: [] };
    const replacedIds = new Set(rows.map(({ id }) => id).filter((id) => this.currentById.has(id)));
    // A first sync replaces nothing, and must not scan every stored row for each of its pages.
    const hasReplacedRow = (chunk: RevisionedRow<Row>[]): boolean =>
      replacedIds.size > 0 && chunk.some(({ row }) => replacedIds.has(row.id));
    const oldChunks = [...this.chunksByKey].filter(
      ([, chunk]) => chunk.length < MAX_CHUNK_ROWS || hasReplacedRow(chunk),
    );
    const retainedItems = oldChunks
      .flatMap(([, chunk]) => chunk)
      .filter((item) => !this.isSuperseded(item));
    const newItems = rows.map((row) => ({ revision, row }));
    const itemsById = new Map([...retainedItems, ...newItems].map((item) => [item.row.id, item]));
    const newChunks = splitIntoChunks([...itemsById.values()]);
    return {
      records: [
        ...oldChunks.map(([key]) => this.createChange(key, undefined)),
        ...[...newChunks].map(([key, chunk]) => this.createChange(key, chunk)),
      ],
      apply: () => {
        for (const [key] of oldChunks) this.chunksByKey.delete(key);
        for (const [key, chunk] of newChunks) this.chunksByKey.set(key, chunk);
        for (const item of newItems) this.currentById.set(item.row.id, item);
      },
    };
  }

  private isSuperseded({ revision, row }: RevisionedRow<Row>): boolean {
    const current = this.currentById.get(row.id);
    return current !== undefined && current.revision > revision;
  }

  private createChange(key: string, value: unknown): StorageChange {
    return { collection: this.collection, key, value };
  }
}

function splitIntoChunks<Item>(items: Item[]): Map<string, Item[]> {
  const chunksByKey = new Map<string, Item[]>();
  for (let offset = 0; offset < items.length; offset += MAX_CHUNK_ROWS) {
    chunksByKey.set(createUuid(), items.slice(offset, offset + MAX_CHUNK_ROWS));
  }
  return chunksByKey;
}
