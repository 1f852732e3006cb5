import type { LocalDate } from '@reading-habit/core/dates';
import { ApiError } from '@reading-habit/core/errors';
import type { RowByKind, RowKind } from '@reading-habit/core/log/rows';
import { isFutureEverywhere } from '@reading-habit/core/log/rules';
import type { LogWriter } from './LogWriter';

/** The rows that one request changed. `previous` is undefined for a new row. */
export type AppliedRows = {
  [Kind in RowKind]: { previous: RowByKind[Kind] | undefined; current: RowByKind[Kind] }[];
};

/** The state shared by the rows of one sync request while they are applied. */
export interface Push {
  writer: LogWriter;
  cursor: number;
  applied: AppliedRows;
  /** By the entry id that was sent, the `startId` given to a new read that arrived without one. */
  inferredStartIds: Map<string, string>;
}

export function assertNotFuture(field: string, date: LocalDate | null, now: number): void {
  if (date && isFutureEverywhere(date, now)) {
    throw new ApiError('future_date', `${field}: ${date} is in the future in every time zone`);
  }
}

/** Returns `base` with the fields that `change` has, so that an absent field is unchanged. */
export function mergeChange<Base extends object, Change extends object>(
  base: Base,
  change: Change,
): Base & Change {
  // On Node 20, a second spread that adds fields is ten times slower.
  return Object.assign({}, base, change);
}
