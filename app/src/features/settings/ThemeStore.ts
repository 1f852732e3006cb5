import { makeObservable, observable, runInAction } from 'mobx';
import type { RecordStorage } from '../../services/device';
import type { ThemePreference } from '../../ui/theme';

const THEME_RECORD = { collection: 'settings', key: 'theme' };

/** The theme belongs to the device, so it outlasts a sign-out. */
export class ThemeStore {
  preference: ThemePreference = 'system';

  constructor(private readonly storage: RecordStorage) {
    makeObservable(this, { preference: observable });
  }

  async restorePreference(): Promise<void> {
    const { collection, key } = THEME_RECORD;
    const preference = await this.storage.readRecord<ThemePreference>(collection, key);
    if (preference) runInAction(() => (this.preference = preference));
  }

  async savePreference(preference: ThemePreference): Promise<void> {
    runInAction(() => (this.preference = preference));
    await this.storage.writeRecords([{ ...THEME_RECORD, value: preference }]);
  }
}
