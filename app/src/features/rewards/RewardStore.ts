import type { RewardSummary } from '@reading-habit/core/rewards/contract';
import { action, computedStruct, makeObservable, observableRef, reaction } from 'mobx';
import type { StoreDependencies } from '../../services/readerServices';
import { StoredResponse } from '../../services/StoredResponse';
import type { AccountStore } from '../accounts/AccountStore';
import type { LogStore } from '../log/LogStore';
import { createCelebration, getAwardCount, type Celebration } from './celebration';

interface RewardDependencies extends StoreDependencies {
  accountStore: AccountStore;
  logStore: LogStore;
}

/**
 * Finds what to celebrate by comparing the server's totals with those that this device last saw.
 * An award is therefore celebrated once, whether or not its live event arrived.
 */
export class RewardStore {
  /** The totals that need no further celebration. */
  celebratedSummary: RewardSummary | undefined;
  private isSocketConnected = false;
  private readonly disposers: (() => void)[];

  private constructor(
    { accountStore, logStore, live, userTopic }: RewardDependencies,
    private readonly summary: StoredResponse<RewardSummary>,
  ) {
    this.celebratedSummary = summary.value;
    makeObservable(this, {
      celebratedSummary: observableRef,
      celebration: computedStruct,
      dismissCelebration: action,
    });

    this.disposers = [
      () => summary.dispose(),
      // A device's first summary is its baseline, so signing in celebrates no earlier award.
      reaction(
        () => summary.value,
        (value) => (this.celebratedSummary ??= value),
      ),
      reaction(
        () => accountStore.account,
        ({ points, badges }) => {
          const isCurrent =
            summary.value?.points === points && summary.value.badges.length === badges.length;
          if (!isCurrent) void summary.refresh();
        },
        { fireImmediately: true },
      ),
      // With the socket connected, `accountStore` learns of each award from its live event.
      reaction(
        () => logStore.syncedVersion,
        () => !this.isSocketConnected && void accountStore.refreshAccount(),
      ),
      live.subscribe(userTopic, {
        onEvent: () => undefined,
        onSubscribed: () => (this.isSocketConnected = true),
        onDisconnected: () => (this.isSocketConnected = false),
      }),
    ];
  }

  /** Waits for the device's storage, never for the network. */
  static async open(dependencies: RewardDependencies): Promise<RewardStore> {
    const summary = new StoredResponse(dependencies, 'rewardSummary', () =>
      dependencies.api.getRewardSummary(),
    );
    await summary.loadFromStorage();
    return new RewardStore(dependencies, summary);
  }

  /** Grows if more is earned before it is dismissed. */
  get celebration(): Celebration | null {
    const { value } = this.summary;
    return this.celebratedSummary && value
      ? createCelebration(this.celebratedSummary, value)
      : null;
  }

  /** The finishes that count toward badges, which excludes imported ones. */
  get finishedBookCount(): number {
    return getAwardCount(this.summary.value, 'finishBook');
  }

  dismissCelebration(): void {
    this.celebratedSummary = this.summary.value;
  }

  dispose(): void {
    for (const dispose of this.disposers) dispose();
  }
}
