import type { LocalDate } from '@reading-habit/core/dates';
import { computed, makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import type { StoreDependencies } from '../../services/readerServices';

const TIMER_RECORD = { collection: 'timer', key: 'current' };
const TICK_INTERVAL_MS = 500;
/** A larger difference between the two clocks in one tick means that the wall clock was changed. */
const MAX_CLOCK_DRIFT_MS = 1000;

/** A timer that reaches this was probably left running, so the reader is asked for the minutes. */
const UNATTENDED_MINUTES = 180;

export type TimerDependencies = Pick<StoreDependencies, 'storage' | 'clock' | 'connectivity'>;

export interface Timer {
  entryId: string;
  /** The local date on which the timer started, which dates its session. */
  date: LocalDate;
  isRunning: boolean;
}

interface TimerRecord {
  timer: Timer;
  elapsedMs: number;
  /** The wall-clock time at which `elapsedMs` was measured. */
  measuredAt: number;
}

/**
 * The device's one reading timer. In the foreground it follows the monotonic clock, which ignores
 * changes to the date and time. That clock can stop while a phone sleeps, so time in the background
 * and across a restart is measured on the wall clock.
 */
export class TimerStore {
  timer: Timer | null = null;
  elapsedMs = 0;
  private lastWallTime = 0;
  private lastMonotonicTime = 0;
  private tickInterval?: ReturnType<typeof setInterval>;
  private readonly stopTrackingForeground: () => void;

  private constructor(private readonly dependencies: TimerDependencies) {
    makeObservable(this, {
      timer: observableRef,
      elapsedMs: observable,
      elapsedSeconds: computed,
      elapsedMinutes: computed,
    });
    this.stopTrackingForeground = reaction(
      () => dependencies.connectivity.isForeground,
      (isForeground) => void (isForeground ? this.restoreTimer() : this.suspendTimer()),
    );
  }

  static async open(dependencies: TimerDependencies): Promise<TimerStore> {
    const store = new TimerStore(dependencies);
    await store.restoreTimer();
    return store;
  }

  get elapsedSeconds(): number {
    return Math.floor(this.elapsedMs / 1000);
  }

  get elapsedMinutes(): number {
    return Math.floor(this.elapsedSeconds / 60);
  }

  get isUnattended(): boolean {
    return this.elapsedMinutes >= UNATTENDED_MINUTES;
  }

  /** Replaces any earlier timer. */
  startTimer(entryId: string, date: LocalDate): Promise<void> {
    return this.saveTimer({ entryId, date, isRunning: true }, 0);
  }

  async setRunning(isRunning: boolean): Promise<void> {
    if (!this.timer) return;
    if (this.timer.isRunning) this.measureElapsedTime();
    await this.saveTimer({ ...this.timer, isRunning }, this.elapsedMs);
  }

  clearTimer(): Promise<void> {
    return this.saveTimer(null, 0);
  }

  dispose(): void {
    this.stopTrackingForeground();
    clearInterval(this.tickInterval);
  }

  private async restoreTimer(): Promise<void> {
    const { storage, clock } = this.dependencies;
    const record = await storage.readRecord<TimerRecord>(TIMER_RECORD.collection, TIMER_RECORD.key);
    if (!record) return this.setTimer(null, 0);
    const suspendedMs = record.timer.isRunning ? clock.now() - record.measuredAt : 0;
    this.setTimer(record.timer, record.elapsedMs + Math.max(0, suspendedMs));
  }

  private async suspendTimer(): Promise<void> {
    if (!this.timer?.isRunning) return;
    clearInterval(this.tickInterval);
    this.measureElapsedTime();
    await this.writeRecord();
  }

  private measureElapsedTime(): void {
    const { lastWallTime, lastMonotonicTime } = this;
    this.readClocks();
    const tickMs = this.lastMonotonicTime - lastMonotonicTime;
    runInAction(() => (this.elapsedMs += tickMs));

    // After a clock change, the stored `measuredAt` would mislead the next launch.
    const driftMs = this.lastWallTime - lastWallTime - tickMs;
    if (Math.abs(driftMs) > MAX_CLOCK_DRIFT_MS) void this.writeRecord();
  }

  private readClocks(): void {
    this.lastWallTime = this.dependencies.clock.now();
    this.lastMonotonicTime = performance.now();
  }

  private saveTimer(timer: Timer | null, elapsedMs: number): Promise<void> {
    this.setTimer(timer, elapsedMs);
    return this.writeRecord();
  }

  private setTimer(timer: Timer | null, elapsedMs: number): void {
    runInAction(() => Object.assign(this, { timer, elapsedMs }));
    this.readClocks();
    clearInterval(this.tickInterval);
    if (timer?.isRunning) {
      this.tickInterval = setInterval(() => this.measureElapsedTime(), TICK_INTERVAL_MS);
    }
  }

  private writeRecord(): Promise<void> {
    const { timer, elapsedMs, lastWallTime: measuredAt } = this;
    const value: TimerRecord | undefined = timer ? { timer, elapsedMs, measuredAt } : undefined;
    return this.dependencies.storage.writeRecords([{ ...TIMER_RECORD, value }]);
  }
}
