import type { Account } from '@reading-habit/core/accounts/contract';
import { createApiClient, type ApiInput } from '@reading-habit/core/client';
import { jwtDecode } from 'jwt-decode';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import { createBackend, type Backend } from '../../services/backend';
import type { ConnectivityStore } from '../../services/ConnectivityStore';
import type { Device } from '../../services/device';
import { openReaderServices, type ReaderServices } from '../../services/readerServices';
import { readStoredAccount, writeStoredAccount } from '../accounts/AccountStore';
import { readDeviceKey, writeDeviceKey } from './deviceKey';

/** Who is using the app: a guest, or a reader together with that reader's stores. */
export class SessionStore {
  backend: Backend;
  reader: ReaderServices | null = null;
  /** The server rejected the token. Unsent data stays on the device for the next sign-in. */
  isExpired = false;

  constructor(
    private readonly device: Device,
    private readonly connectivity: ConnectivityStore,
  ) {
    this.backend = createBackend(device, connectivity, null);
    makeObservable(this, { backend: observableRef, reader: observableRef, isExpired: observable });
  }

  /** Resumes the stored session, if there is one, without using the network. */
  async restoreSession(firstPaint?: Promise<void>): Promise<void> {
    const token = await this.device.tokenStorage.readToken();
    if (!token) return;
    const accountId = jwtDecode<{ sub: string }>(token).sub;
    // The iOS keychain survives a reinstall, so a token can exist without its account.
    const account = await readStoredAccount(this.device.openStorage(accountId));
    if (account) await this.switchToReader(token, account, firstPaint);
  }

  async requestCode(email: string): Promise<void> {
    const deviceKey = await readDeviceKey(this.device);
    await this.backend.api.requestSignInCode({ email, deviceKey });
  }

  async signIn(credentials: ApiInput<'signIn'>): Promise<Account> {
    const { token, deviceKey } = await this.backend.api.signIn({
      ...credentials,
      deviceKey: await readDeviceKey(this.device),
    });
    await writeDeviceKey(this.device, deviceKey);
    const api = createApiClient({ baseUrl: this.device.serverUrl, getToken: () => token });
    const account = await api.getAccount();
    await writeStoredAccount(this.device.openStorage(account.id), account);
    await this.device.tokenStorage.writeToken(token);
    await this.switchToReader(token, account);
    return account;
  }

  /** Works offline too, in which case the token is only deleted, not revoked. */
  async signOut(): Promise<void> {
    const { api } = this.backend;
    await this.clearSession();
    // Not awaited, so that a slow server does not delay the sign-out.
    if (this.connectivity.isOnline) void api.signOut().catch(() => undefined);
  }

  /** Signs out through a request that revokes the token itself. If it fails, nothing changes. */
  async signOutWith(sendRequest: () => Promise<unknown>): Promise<void> {
    const { storage } = this.backend;
    await sendRequest();
    await this.clearSession(storage);
  }

  private async clearSession(storage = this.backend.storage): Promise<void> {
    await this.switchToGuest({ isExpired: false });
    await storage.deleteAllRecords();
  }

  private async switchToGuest({ isExpired }: { isExpired: boolean }): Promise<void> {
    this.replaceSession(createBackend(this.device, this.connectivity, null), null, isExpired);
    await this.device.tokenStorage.deleteToken();
  }

  private async switchToReader(
    token: string,
    account: Account,
    firstPaint?: Promise<void>,
  ): Promise<void> {
    const { device, connectivity } = this;
    const backend = createBackend(device, connectivity, {
      accountId: account.id,
      token,
      onTokenRejected: () => {
        if (this.backend === backend) void this.switchToGuest({ isExpired: true });
      },
    });
    const reader = await openReaderServices(
      { ...backend, connectivity, clock: device.clock, userTopic: `user:${account.id}` },
      account,
      firstPaint,
    );
    this.replaceSession(backend, reader, false);
  }

  private replaceSession(
    backend: Backend,
    reader: ReaderServices | null,
    isExpired: boolean,
  ): void {
    this.reader?.dispose();
    this.backend.live.dispose();
    runInAction(() => Object.assign(this, { backend, reader, isExpired }));
  }
}
