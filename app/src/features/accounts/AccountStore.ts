import type { Account } from '@reading-habit/core/accounts/contract';
import type { ApiInput } from '@reading-habit/core/client';
import { hasErrorCode } from '@reading-habit/core/errors';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { RecordStorage } from '../../services/device';
import type { StoreDependencies } from '../../services/readerServices';

const ACCOUNT_RECORD = { collection: 'account', key: 'current' };

export function readStoredAccount(storage: RecordStorage): Promise<Account | undefined> {
  return storage.readRecord(ACCOUNT_RECORD.collection, ACCOUNT_RECORD.key);
}

export function writeStoredAccount(storage: RecordStorage, account: Account): Promise<void> {
  return storage.writeRecords([{ ...ACCOUNT_RECORD, value: account }]);
}

/** The reader's own account, kept on the device so that the app opens without a connection. */
export class AccountStore {
  account: Account;
  private readonly disposers: (() => void)[];
  private isDisposed = false;
  /** Incremented by each request, so that a slow refresh cannot overwrite a newer response. */
  private latestRequestId = 0;

  constructor(
    private readonly dependencies: StoreDependencies,
    account: Account,
  ) {
    this.account = account;
    makeObservable(this, { account: observableRef });

    const { connectivity, live, userTopic } = dependencies;
    const startRefresh = (): void => void this.refreshAccount();
    this.disposers = [
      connectivity.addResumeListener(startRefresh),
      live.subscribe(userTopic, {
        onSubscribed: startRefresh,
        onEvent({ type }) {
          if (type === 'points.awarded' || type === 'badge.awarded') startRefresh();
        },
      }),
    ];
    startRefresh();
  }

  async updateAccount(changes: ApiInput<'updateAccount'>): Promise<void> {
    const account = await this.dependencies.api.updateAccount(changes);
    this.latestRequestId++;
    await this.setAccount(account);
  }

  /** Fetches the account, and reports the device's time zone if it changed. Never rejects. */
  async refreshAccount(): Promise<void> {
    if (!this.dependencies.connectivity.isOnline) return;

    const requestId = ++this.latestRequestId;
    try {
      const account = await this.fetchAccount();
      if (requestId === this.latestRequestId) await this.setAccount(account);
    } catch {
      // The stored account stays in use until the next resume or event.
    }
  }

  dispose(): void {
    this.isDisposed = true;
    for (const dispose of this.disposers) dispose();
  }

  private async fetchAccount(): Promise<Account> {
    const { api, clock } = this.dependencies;
    const timeZone = clock.getTimeZone();
    if (timeZone === this.account.timeZone) return api.getAccount();
    try {
      return await api.updateAccount({ timeZone });
    } catch (error) {
      // The device's zone database can be newer than the server's.
      if (hasErrorCode(error, 'invalid_input')) return api.getAccount();
      throw error;
    }
  }

  private async setAccount(account: Account): Promise<void> {
    if (this.isDisposed) return;
    runInAction(() => (this.account = account));
    await writeStoredAccount(this.dependencies.storage, account);
  }
}
