import type { Period } from '@reading-habit/core/statistics/periods';
import { calculateStatistics, type Statistics } from '@reading-habit/core/statistics/rules';
import { computed } from 'mobx';
import { useMemo } from 'react';
import type { LogStore } from '../log/LogStore';

export interface StatisticsProps {
  statistics: Statistics;
  period: Period;
}

/** Recalculates only when the log changes. The caller must be a MobX observer. */
export function useStatistics(logStore: LogStore, period: Period): Statistics {
  return useMemo(
    () =>
      computed(() => {
        const reads = logStore
          .attachBooks(logStore.entries)
          .map(({ entry, book }) => ({ entry, book, sessions: logStore.listSessions(entry.id) }));
        return calculateStatistics(reads, period);
      }),
    [logStore, period],
  ).get();
}
