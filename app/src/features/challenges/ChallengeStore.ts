import type { ChallengeLength, ChallengeRun } from '@reading-habit/core/challenges/contract';
import { evaluateRun, isReplaceable } from '@reading-habit/core/challenges/rules';
import { calculateCurrentStreak, getCountedDates } from '@reading-habit/core/challenges/streaks';
import { addDays, type LocalDate } from '@reading-habit/core/dates';
import type { ReadingSession } from '@reading-habit/core/log/rows';
import { PACE_WINDOW_DAYS } from '@reading-habit/core/pace/rules';
import { computed, computedStruct, createAtom, makeObservable } from 'mobx';
import type { StoreDependencies } from '../../services/readerServices';
import { StoredResponse } from '../../services/StoredResponse';
import type { LogStore } from '../log/LogStore';

const DATE_CHECK_INTERVAL_MS = 10_000;

/** `tooShort`: today has sessions, but none is long enough to count. */
export type TodayStatus = 'counted' | 'tooShort' | 'unlogged';

/**
 * The reader's latest runs and streak. Both are derived from the device's log with the server's
 * rules, so they are current offline. Joining and abandoning need a connection.
 */
export class ChallengeStore {
  private readonly clockAtom = createAtom('clock');
  /** Apart from `recentSessions`, so that an edit of an entry does not scan every session. */
  private readonly recentRecordedSessions = computed(() => {
    const minDate = addDays(this.today, -PACE_WINDOW_DAYS);
    return this.logStore.recordedSessions.filter(({ date }) => date >= minDate);
  });
  private readonly disposers: (() => void)[];

  private constructor(
    private readonly dependencies: StoreDependencies,
    private readonly logStore: LogStore,
    /** The first page of runs, as the server last returned it. */
    readonly storedRuns: StoredResponse<ChallengeRun[]>,
  ) {
    makeObservable(this, {
      today: computed,
      countedDates: computedStruct,
      recentSessions: computed,
      streak: computed,
      todayStatus: computed,
      runs: computed,
    });

    const { connectivity, live, userTopic } = dependencies;
    const startRefresh = (): void => void storedRuns.refresh();
    const checkDate = (): void => this.clockAtom.reportChanged();
    const interval = setInterval(checkDate, DATE_CHECK_INTERVAL_MS);
    this.disposers = [
      () => clearInterval(interval),
      () => storedRuns.dispose(),
      connectivity.addResumeListener(checkDate),
      connectivity.addResumeListener(startRefresh),
      live.subscribe(userTopic, {
        onSubscribed: startRefresh,
        onEvent: ({ type }) => type === 'challenge.changed' && startRefresh(),
      }),
    ];
    startRefresh();
  }

  /** Waits for the device's storage, never for the network. */
  static async open(dependencies: StoreDependencies, logStore: LogStore): Promise<ChallengeStore> {
    const storedRuns = new StoredResponse(dependencies, 'challengeRuns', async () => {
      const { items } = await dependencies.api.listChallengeRuns({});
      return items;
    });
    await storedRuns.loadFromStorage();
    return new ChallengeStore(dependencies, logStore, storedRuns);
  }

  get today(): LocalDate {
    this.clockAtom.reportObserved();
    return this.logStore.getToday();
  }

  get countedDates(): ReadonlySet<LocalDate> {
    return getCountedDates(this.logStore.recordedSessions);
  }

  /** The sessions that the pace and `todayStatus` depend on. */
  get recentSessions(): ReadingSession[] {
    return this.recentRecordedSessions
      .get()
      .filter(({ entryId }) => this.logStore.getEntry(entryId));
  }

  get streak(): number {
    return calculateCurrentStreak(this.countedDates, this.today);
  }

  get todayStatus(): TodayStatus {
    const { today } = this;
    if (this.countedDates.has(today)) return 'counted';
    return this.recentSessions.some(({ date }) => date === today) ? 'tooShort' : 'unlogged';
  }

  /** Newest first. */
  get runs(): ChallengeRun[] {
    return this.storedRuns.value?.map((run) => this.previewRun(run)) ?? [];
  }

  get activeRun(): ChallengeRun | undefined {
    return this.runs.find(({ status }) => status === 'active');
  }

  /** Returns `run` as the server will have it once the log has synced. */
  previewRun(run: ChallengeRun): ChallengeRun {
    const countedDates = this.logStore.isLoading ? new Set(run.loggedDates) : this.countedDates;
    return evaluateRun(run, countedDates, this.today);
  }

  /** Sends the queued sessions, then fetches the runs. Never rejects. */
  async refresh(): Promise<void> {
    await this.logStore.syncNow();
    await this.storedRuns.refresh();
  }

  /** Also makes a fresh start: it first abandons an active run that has missed too many days. */
  async joinChallenge(length: ChallengeLength): Promise<void> {
    const { api } = this.dependencies;
    // Abandoning is final, so it is decided on the server's copy, which has every device's sessions.
    await this.logStore.syncNow();
    const [latestRun] = (await api.listChallengeRuns({ limit: 1 })).items;
    if (latestRun && isReplaceable(latestRun, this.today)) await this.abandonRun(latestRun.id);
    await this.storeLatestRun(await api.startChallengeRun({ length }));
  }

  async abandonRun(runId: string): Promise<void> {
    // A queued session may complete the run, and the server then refuses to abandon it.
    await this.logStore.syncNow();
    await this.storeLatestRun(await this.dependencies.api.abandonChallengeRun({ runId }));
  }

  dispose(): void {
    for (const dispose of this.disposers) dispose();
  }

  private storeLatestRun(run: ChallengeRun): Promise<void> {
    const earlierRuns = this.storedRuns.value?.filter(({ id }) => id !== run.id) ?? [];
    return this.storedRuns.setValue([run, ...earlierRuns]);
  }
}
