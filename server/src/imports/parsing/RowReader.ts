import type { LocalDate } from '@reading-habit/core/dates';
import type { DateOrder } from '@reading-habit/core/imports/rules';
import { isFutureEverywhere } from '@reading-habit/core/log/rules';
import { messages } from '../messages';
import { parseDate } from './dates';
import type { TableRow } from './table';
import { truncateText } from './text';

/** Converts one row's values, and records a problem for each that cannot be kept whole. */
export class RowReader {
  readonly problems = new Set<string>();

  constructor(
    readonly cells: TableRow['cells'],
    private readonly dateOrder: DateOrder | null,
    readonly now: number,
  ) {}

  /** Returns null, and records nothing, unless `text` has exactly one meaning in this file. */
  resolveDate(text: string): LocalDate | null {
    const readings = parseDate(text);
    const { dmy, mdy } = readings;
    if (!dmy || !mdy || dmy === mdy) return dmy ?? mdy;
    return this.dateOrder && readings[this.dateOrder];
  }

  readDate(text: string): LocalDate | null {
    const date = this.readValue(text, () => this.resolveDate(text), messages.invalidDate);
    if (!date || !isFutureEverywhere(date, this.now)) return date;
    this.problems.add(messages.futureDate(text));
    return null;
  }

  readValue<Value>(
    text: string,
    parseValue: (text: string) => Value | null,
    describeProblem: (text: string) => string,
  ): Value | null {
    if (!text) return null;
    const value = parseValue(text);
    if (value === null) this.problems.add(describeProblem(text));
    return value;
  }

  /** Every text that is stored passes through here. */
  readText(text: string, maxLength: number): string {
    if (text.includes('\uFFFD')) this.problems.add(messages.invalidEncoding);
    if (text.length <= maxLength) return text;
    this.problems.add(messages.truncatedText(maxLength));
    return truncateText(text, maxLength);
  }

  limitList<Item>(items: Item[], maxCount: number, itemName: string): Item[] {
    if (items.length > maxCount) this.problems.add(messages.truncatedList(maxCount, itemName));
    return items.slice(0, maxCount);
  }
}
