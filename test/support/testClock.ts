import type { Clock } from '@reading-habit/server/ports';

/** Runs at real speed from wherever a test sets it. */
export class TestClock implements Clock {
  private offsetMs = 0;

  now() {
    return Date.now() + this.offsetMs;
  }

  advanceBy(durationMs: number) {
    this.offsetMs += durationMs;
  }

  /** `time` is epoch milliseconds, or an ISO 8601 string with an offset. */
  setTime(time: number | string) {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }
}
