import { setImmediate } from 'node:timers/promises';
import { LogStore } from '@reading-habit/app/src/features/log/LogStore';
import { ConnectivityStore } from '@reading-habit/app/src/services/ConnectivityStore';
import type { RecordStorage } from '@reading-habit/app/src/services/device';
import type { ApiClient, ApiInput } from '@reading-habit/core/client';
import { NetworkError } from '@reading-habit/core/errors';
import type { SyncResponse } from '@reading-habit/core/log/contract';

interface InFlightRequest {
  input: ApiInput<'syncLog'>;
  response?: SyncResponse;
  resolve(response: SyncResponse): void;
  reject(error: Error): void;
}

/** A real `LogStore` whose requests wait until the test delivers, drops or repeats them. */
export class SimulatedDevice {
  clockSkewMs = 0;
  private runningStore?: LogStore;
  private inFlight?: InFlightRequest;
  private readonly sentInputs: ApiInput<'syncLog'>[] = [];

  constructor(
    private readonly reader: { id: string; api: ApiClient },
    private readonly storage: RecordStorage,
    private readonly clock: { now(): number },
  ) {}

  get store() {
    if (!this.runningStore) throw new Error('The device has not been started');
    return this.runningStore;
  }

  async restartApp() {
    this.runningStore?.dispose();
    const syncLog = (input: ApiInput<'syncLog'>) =>
      new Promise<SyncResponse>((resolve, reject) => {
        this.inFlight = { input, resolve, reject };
        this.sentInputs.push(input);
      });
    this.runningStore = await LogStore.open(
      {
        api: { syncLog },
        storage: this.storage,
        clock: { now: () => this.clock.now() + this.clockSkewMs, getTimeZone: () => 'UTC' },
        connectivity: new ConnectivityStore(),
        live: { subscribe: () => () => undefined },
        userTopic: 'user:simulated',
      },
      { id: this.reader.id, createdAt: 0 },
    );
  }

  /** The server handles the request, and the response is delayed. */
  async deliverRequest() {
    const request = this.getOrSendRequest();
    return (request.response ??= await this.reader.api.syncLog(request.input));
  }

  async deliverResponse() {
    const response = await this.deliverRequest();
    await this.settleRequest((request) => request.resolve(response));
  }

  async dropRequest() {
    await this.settleRequest((request) => request.reject(new NetworkError('Dropped')));
  }

  async dropResponse() {
    await this.deliverRequest();
    await this.dropRequest();
  }

  /** Delivers any earlier request again, or late. */
  async replayRequest(index: number) {
    const input = this.sentInputs[index % this.sentInputs.length];
    if (input) await this.reader.api.syncLog(input);
  }

  async syncUntilIdle() {
    do await this.deliverResponse();
    while (this.inFlight);
  }

  private getOrSendRequest() {
    if (!this.inFlight) void this.store.syncNow();
    if (!this.inFlight) throw new Error('syncNow sent no request');
    return this.inFlight;
  }

  private async settleRequest(settle: (request: InFlightRequest) => void) {
    settle(this.getOrSendRequest());
    this.inFlight = undefined;
    // The store and the in-memory storage use only microtasks, which all run before this resolves.
    await setImmediate();
  }
}
