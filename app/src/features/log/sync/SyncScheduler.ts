import { hasErrorCode } from '@reading-habit/core/errors';
import { makeObservable, observable, runInAction } from 'mobx';
import { getRetryDelayMs } from '../../../services/backoff';
import type { StoreDependencies } from '../../../services/readerServices';
import { createSyncRequest, takeBatch } from './batch';
import type { LogReplica } from './LogReplica';

export interface SyncDependencies extends Pick<
  StoreDependencies,
  'clock' | 'connectivity' | 'userTopic'
> {
  api: Pick<StoreDependencies['api'], 'syncLog'>;
  live: Pick<StoreDependencies['live'], 'subscribe'>;
}

/** Decides when a replica syncs: one request at a time, retried with backoff without limit. */
export class SyncScheduler {
  /** Consecutive failed requests. */
  failureCount = 0;
  private readonly disposers: (() => void)[];
  private activeRun: Promise<void> | null = null;
  private retryTimeout?: ReturnType<typeof setTimeout>;
  private isPullRequested = false;
  /** The highest version that the socket announced since the last request began. */
  private announcedVersion = 0;
  private isDisposed = false;

  constructor(
    private readonly replica: LogReplica,
    private readonly dependencies: SyncDependencies,
  ) {
    makeObservable(this, { failureCount: observable });
    const { connectivity, live, userTopic } = dependencies;
    const requestSync = (): void => void this.syncNow();
    this.disposers = [
      connectivity.addResumeListener(
        () => void replica.loadPending().then(requestSync, requestSync),
      ),
      live.subscribe(userTopic, {
        onSubscribed: requestSync,
        onEvent: (event) => {
          if (event.type !== 'log.changed') return;
          this.announcedVersion = Math.max(this.announcedVersion, event.version);
          void this.startRun();
        },
      }),
    ];
  }

  /** Resolves once the replica is up to date, or is offline, or a request fails. Never rejects. */
  syncNow(): Promise<void> {
    this.isPullRequested = true;
    return this.startRun();
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.retryTimeout);
    for (const dispose of this.disposers) dispose();
  }

  private shouldSendRequest(): boolean {
    const { isComplete, pendingCount, checkpoint } = this.replica;
    if (this.isDisposed || !isComplete || !this.dependencies.connectivity.isOnline) return false;
    return this.isPullRequested || pendingCount > 0 || this.announcedVersion > checkpoint.cursor;
  }

  private async startRun(): Promise<void> {
    if (!this.replica.isComplete) await this.replica.waitForCommits();
    if (this.shouldSendRequest()) this.activeRun ??= this.runUntilIdle();
    await this.activeRun;
  }

  private async runUntilIdle(): Promise<void> {
    clearTimeout(this.retryTimeout);
    try {
      do await this.sendRequest();
      while (this.shouldSendRequest());
    } catch (error) {
      // After a 401 the queue stays on disk until the account signs in again.
      if (!this.isDisposed && !hasErrorCode(error, 'unauthorized')) this.scheduleRetry();
    } finally {
      this.activeRun = null;
    }
  }

  private async sendRequest(): Promise<void> {
    this.isPullRequested = false;
    this.announcedVersion = 0;
    const batch = takeBatch(this.replica.listQueuedRows());
    const request = createSyncRequest(this.replica.checkpoint.cursor, batch);
    const sentAt = this.dependencies.clock.now();
    const response = await this.dependencies.api.syncLog(request);
    await this.replica.applyResponse(batch, response, sentAt);
    if (batch.length > 0 && this.replica.pendingCount === 0) await this.replica.loadPending();
    if (response.hasMore) this.isPullRequested = true;
    runInAction(() => (this.failureCount = 0));
  }

  private scheduleRetry(): void {
    this.retryTimeout = setTimeout(() => void this.syncNow(), getRetryDelayMs(this.failureCount));
    runInAction(() => this.failureCount++);
  }
}
