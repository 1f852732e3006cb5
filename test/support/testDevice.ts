import { WebSocket as NodeWebSocket } from 'ws';
import { writeStoredAccount } from '@reading-habit/app/src/features/accounts/AccountStore';
import { openAppServices, type AppServices } from '@reading-habit/app/src/services/appServices';
import { ConnectivityStore } from '@reading-habit/app/src/services/ConnectivityStore';
import type { Device, RecordStorage } from '@reading-habit/app/src/services/device';
import { createCheckedClient } from './checkedClient';
import { createMemoryStorage } from './memoryStorage';

/** An in-memory device that runs the app's real stores. Its storage and token survive a restart. */
export class TestDevice implements Device {
  /** Added to `baseClock`, to simulate a wrong clock. */
  clockSkewMs = 0;
  timeZone = 'UTC';
  readonly connectivity = new ConnectivityStore();
  private token: string | null = null;
  private services: AppServices | null = null;
  private readonly storageByNamespace = new Map<string, RecordStorage>();

  readonly clock = {
    now: () => this.baseClock.now() + this.clockSkewMs,
    getTimeZone: () => this.timeZone,
  };

  readonly tokenStorage = {
    readToken: async () => this.token,
    writeToken: async (token: string) => void (this.token = token),
    deleteToken: async () => void (this.token = null),
  };

  constructor(
    readonly serverUrl: string,
    private readonly baseClock: { now(): number } = Date,
  ) {}

  /** The signed-in reader's stores. A restart replaces them. */
  get reader() {
    const reader = this.services?.sessionStore.reader;
    if (!reader) throw new Error('The app is stopped, or no reader is signed in');
    return reader;
  }

  openStorage(namespace: string) {
    const storage = this.storageByNamespace.get(namespace) ?? createMemoryStorage();
    this.storageByNamespace.set(namespace, storage);
    return storage;
  }

  openWebSocket(url: string) {
    return new NodeWebSocket(url) as unknown as WebSocket;
  }

  /** Stores what a sign-in stores, so that the next `startApp` resumes that session. */
  async storeSession(token: string) {
    const api = createCheckedClient({ baseUrl: this.serverUrl, getToken: () => token });
    const account = await api.getAccount();
    await writeStoredAccount(this.openStorage(account.id), account);
    this.token = token;
  }

  /** Starts the app, or restarts it if it is running. */
  async startApp(firstPaint?: Promise<void>) {
    this.stopApp();
    this.services = await openAppServices(this, this.connectivity, firstPaint);
    return this.services;
  }

  /** Call it when the test ends, to close the socket and cancel retries. */
  stopApp() {
    this.services?.sessionStore.reader?.dispose();
    this.services?.sessionStore.backend.live.dispose();
    this.services?.queryClient.clear();
    this.services = null;
  }
}
