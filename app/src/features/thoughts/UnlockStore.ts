import type { ThoughtSummary } from '@reading-habit/core/thoughts/contract';
import { countThoughts } from '@reading-habit/core/thoughts/rules';
import { action, makeObservable, observable } from 'mobx';

export interface Unlock {
  fromPercent: number;
  count: number;
}

/** What the latest progress in each book unlocked, until the reader opens it. */
export class UnlockStore {
  private readonly reachedPercents = new Map<string, number>();
  private readonly unlocks = observable.map<string, Unlock>();

  constructor() {
    makeObservable(this, { recordSummary: action, clearUnlock: action });
  }

  getUnlock(bookId: string): Unlock | undefined {
    return this.unlocks.get(bookId);
  }

  /** It compares the server's progress, so an unlock appears only once its text can be fetched. */
  recordSummary(bookId: string, { reachedPercent, counts }: ThoughtSummary): void {
    const previousPercent = this.reachedPercents.get(bookId) ?? reachedPercent;
    this.reachedPercents.set(bookId, reachedPercent);
    if (reachedPercent === previousPercent) return;

    const fromPercent = previousPercent + 1;
    const count = countThoughts(counts, { fromPercent, toPercent: reachedPercent });
    if (count > 0) this.unlocks.set(bookId, { fromPercent, count });
    else this.clearUnlock(bookId);
  }

  clearUnlock(bookId: string): void {
    this.unlocks.delete(bookId);
  }
}
