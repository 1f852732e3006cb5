import { v4 as createUuid } from 'uuid';
import type { RecordStorage, StorageChange } from '../../../services/device';

/** A prepared state change. `apply` updates memory, and runs only once `records` are on disk. */
export interface Mutation {
  records: StorageChange[];
  apply?(): void;
}

export interface RevisionedRecord<Value> {
  /** The storage key, which no other write shares. */
  key: string;
  id: string;
  revision: number;
  value: Value;
}

/**
 * A storage collection mirrored in memory. Browser tabs share storage but not memory, so each
 * write has its own key: a tab deletes only records that it has seen, and can never overwrite
 * another tab's. Loading keeps the highest revision of each id.
 */
export class RevisionedRecords<Value> {
  private readonly keyPrefix = createUuid();
  private writeCount = 0;

  constructor(
    private readonly collection: string,
    /** Pass an observable map to make reads observable. */
    private readonly recordsById: Map<string, RevisionedRecord<Value>>,
    private readonly onChange?: (id: string) => void,
  ) {}

  get size(): number {
    return this.recordsById.size;
  }

  getValue(id: string): Value | undefined {
    return this.recordsById.get(id)?.value;
  }

  listValues(): Value[] {
    return Array.from(this.recordsById.values(), (record) => record.value);
  }

  /** The mutation's `records` delete the superseded revisions. */
  async prepareLoad(storage: RecordStorage): Promise<Mutation> {
    const stored = await storage.readCollection<RevisionedRecord<Value>>(this.collection);
    const newestById = new Map<string, RevisionedRecord<Value>>();
    const deletions: StorageChange[] = [];
    for (const record of stored.values()) {
      const known = newestById.get(record.id) ?? this.recordsById.get(record.id);
      if (known?.key === record.key) continue;
      const isNewer = !known || record.revision > known.revision;
      if (isNewer) newestById.set(record.id, record);
      if (known) deletions.push(this.createChange(isNewer ? known : record, undefined));
    }
    return {
      records: deletions,
      apply: () => newestById.forEach((record) => this.setRecord(record)),
    };
  }

  preparePut(id: string, revision: number, value: Value): Mutation {
    const { records, apply } = this.prepareAppend(id, revision, value);
    return { records: [...this.prepareDelete(id).records, ...records], apply };
  }

  /** Like `preparePut`, but the record that it replaces in memory stays on disk. */
  prepareAppend(id: string, revision: number, value: Value): Mutation {
    const record = { key: `${this.keyPrefix}:${this.writeCount++}`, id, revision, value };
    return { records: [this.createChange(record, record)], apply: () => this.setRecord(record) };
  }

  prepareDelete(id: string): Mutation {
    const record = this.recordsById.get(id);
    if (!record) return { records: [] };
    return {
      records: [this.createChange(record, undefined)],
      apply: () => {
        this.recordsById.delete(id);
        this.onChange?.(id);
      },
    };
  }

  private setRecord(record: RevisionedRecord<Value>): void {
    this.recordsById.set(record.id, record);
    this.onChange?.(record.id);
  }

  private createChange({ key }: RevisionedRecord<Value>, value: unknown): StorageChange {
    return { collection: this.collection, key, value };
  }
}
