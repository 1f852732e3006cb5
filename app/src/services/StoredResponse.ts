import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { StoreDependencies } from './readerServices';

const COLLECTION = 'responses';

/** A store's copy of one API response, kept on the device so that it is available offline. */
export class StoredResponse<Value> {
  /** Undefined until a request has succeeded on this device. */
  value: Value | undefined = undefined;
  /** The latest request failed. `value` stays in use. */
  isError = false;
  /** Incremented by each request, so that a slow response cannot overwrite a newer one. */
  private latestRequestId = 0;
  private isDisposed = false;

  constructor(
    private readonly dependencies: Pick<StoreDependencies, 'storage' | 'connectivity'>,
    private readonly storageKey: string,
    private readonly fetchValue: () => Promise<Value>,
  ) {
    makeObservable(this, { value: observableRef, isError: observable });
  }

  async loadFromStorage(): Promise<void> {
    const value = await this.dependencies.storage.readRecord<Value>(COLLECTION, this.storageKey);
    runInAction(() => (this.value = value));
  }

  /** Does nothing offline. Never rejects. */
  async refresh(): Promise<void> {
    if (!this.dependencies.connectivity.isOnline) return;
    const requestId = ++this.latestRequestId;
    try {
      const value = await this.fetchValue();
      if (requestId === this.latestRequestId) await this.setValue(value);
    } catch {
      if (requestId === this.latestRequestId) runInAction(() => (this.isError = true));
    }
  }

  /** Supersedes any request in flight. */
  async setValue(value: Value): Promise<void> {
    if (this.isDisposed) return;
    this.latestRequestId++;
    runInAction(() => {
      this.value = value;
      this.isError = false;
    });
    await this.dependencies.storage.writeRecords([
      { collection: COLLECTION, key: this.storageKey, value },
    ]);
  }

  /** A late response is then dropped, and never written to a signed-out account's storage. */
  dispose(): void {
    this.isDisposed = true;
  }
}
