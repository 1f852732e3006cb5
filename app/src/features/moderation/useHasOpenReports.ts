import { MINUTE_MS } from '@reading-habit/core/dates';
import { useApiQuery } from '../../services/useApiQuery';

/** Polls, because reports have no live topic. Always false unless `enabled`. */
export function useHasOpenReports({ enabled }: { enabled: boolean }): boolean {
  const options = { enabled, refetchIntervalMs: MINUTE_MS };
  const { data } = useApiQuery('listReportedItems', { limit: 1 }, options);
  return enabled && Boolean(data?.items.length);
}
