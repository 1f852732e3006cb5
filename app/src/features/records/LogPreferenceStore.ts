import type { LogSort } from '@reading-habit/core/records/query';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { RecordStorage } from '../../services/device';

const PREFERENCES_RECORD = { collection: 'settings', key: 'log' };

export interface LogPreferences {
  layout: 'list' | 'covers';
  sort: LogSort;
}

const DEFAULT_PREFERENCES: LogPreferences = { layout: 'list', sort: 'recent' };

/** How one account's log is shown on this device. */
export class LogPreferenceStore {
  private constructor(
    private readonly storage: RecordStorage,
    public preferences: LogPreferences,
  ) {
    makeObservable(this, { preferences: observableRef });
  }

  static async open(storage: RecordStorage): Promise<LogPreferenceStore> {
    const { collection, key } = PREFERENCES_RECORD;
    const stored = await storage.readRecord<LogPreferences>(collection, key);
    return new LogPreferenceStore(storage, { ...DEFAULT_PREFERENCES, ...stored });
  }

  async savePreferences(changes: Partial<LogPreferences>): Promise<void> {
    runInAction(() => (this.preferences = { ...this.preferences, ...changes }));
    await this.storage.writeRecords([{ ...PREFERENCES_RECORD, value: this.preferences }]);
  }
}
