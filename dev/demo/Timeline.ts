import { HOUR_MS, toLocalDate, type LocalDate } from '@reading-habit/core/dates';
import type { Clock } from '@reading-habit/server/ports';

const EVENING_HOUR = 20;

export interface SettableClock extends Clock {
  setTime(time: number): void;
}

type Action = (time: number) => Promise<unknown>;

/** Collects past actions, and runs them in chronological order with the clock set to their time. */
export class Timeline {
  readonly timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  private readonly endTime: number;
  private readonly events: { time: number; action: Action }[] = [];

  constructor(private readonly clock: SettableClock) {
    this.endTime = clock.now();
  }

  getDate(daysAgo: number): LocalDate {
    return toLocalDate(this.getEveningTime(daysAgo), this.timeZone);
  }

  /** `daysAgo` is at least 1. The actions of one day run in the order in which they were added. */
  addDaysAgo(daysAgo: number, action: Action): void {
    this.events.push({ time: this.getEveningTime(daysAgo), action });
  }

  addHoursAgo(hoursAgo: number, action: Action): void {
    this.events.push({ time: Math.round(this.endTime - hoursAgo * HOUR_MS), action });
  }

  /** Runs and removes the actions added so far, and then resets the clock. */
  async runActions(): Promise<void> {
    const events = this.events.splice(0).sort((a, b) => a.time - b.time);
    for (const { time, action } of events) {
      this.clock.setTime(time);
      await action(time);
    }
    this.clock.setTime(this.endTime);
  }

  private getEveningTime(daysAgo: number): number {
    const date = new Date(this.endTime);
    date.setDate(date.getDate() - daysAgo);
    return date.setHours(EVENING_HOUR, 0, 0, 0);
  }
}
