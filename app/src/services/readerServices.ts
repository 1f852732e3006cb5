import type { Account } from '@reading-habit/core/accounts/contract';
import type { Topic } from '@reading-habit/core/live/contract';
import { calculatePace, type Pace } from '@reading-habit/core/pace/rules';
import { compareShallow, computed, type IComputedValue } from 'mobx';
import { AccountStore } from '../features/accounts/AccountStore';
import { ChallengeStore } from '../features/challenges/ChallengeStore';
import { maintainHomeSnapshot } from '../features/home/homeSnapshot';
import { LogStore } from '../features/log/LogStore';
import { LogPreferenceStore } from '../features/records/LogPreferenceStore';
import { RewardStore } from '../features/rewards/RewardStore';
import { UnlockStore } from '../features/thoughts/UnlockStore';
import { TimerStore } from '../features/timer/TimerStore';
import type { Backend } from './backend';
import type { ConnectivityStore } from './ConnectivityStore';
import type { DeviceClock } from './device';

/** What the stores of a signed-in reader are built from. Each store picks the part that it uses. */
export interface StoreDependencies extends Backend {
  clock: DeviceClock;
  connectivity: ConnectivityStore;
  /** The reader's private live topic. */
  userTopic: Topic;
}

/** The stores of one signed-in reader. They are created on sign-in and disposed on sign-out. */
export interface ReaderServices {
  accountStore: AccountStore;
  challengeStore: ChallengeStore;
  rewardStore: RewardStore;
  logStore: LogStore;
  logPreferenceStore: LogPreferenceStore;
  /** Calculated once for all the cards that show it. */
  pace: IComputedValue<Pace | null>;
  timerStore: TimerStore;
  unlockStore: UnlockStore;
  dispose(): void;
}

/** The composition root of per-account state. It waits for the device's storage, never the network. */
export async function openReaderServices(
  dependencies: StoreDependencies,
  account: Account,
  firstPaint?: Promise<void>,
): Promise<ReaderServices> {
  const [logStore, logPreferenceStore, timerStore] = await Promise.all([
    LogStore.open(dependencies, account, firstPaint),
    LogPreferenceStore.open(dependencies.storage),
    TimerStore.open(dependencies),
  ]);
  const accountStore = new AccountStore(dependencies, account);
  const [challengeStore, rewardStore] = await Promise.all([
    ChallengeStore.open(dependencies, logStore),
    RewardStore.open({ ...dependencies, accountStore, logStore }),
  ]);
  const stopSnapshots = maintainHomeSnapshot({ challengeStore, logStore, timerStore });
  return {
    accountStore,
    challengeStore,
    rewardStore,
    logStore,
    logPreferenceStore,
    pace: computed(() => calculatePace(challengeStore.recentSessions, challengeStore.today), {
      equals: compareShallow,
    }),
    timerStore,
    unlockStore: new UnlockStore(),
    dispose() {
      stopSnapshots();
      accountStore.dispose();
      challengeStore.dispose();
      rewardStore.dispose();
      logStore.dispose();
      timerStore.dispose();
    },
  };
}
