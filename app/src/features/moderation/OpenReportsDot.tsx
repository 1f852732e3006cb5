import { MINUTE_MS } from '@reading-habit/core/dates';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../services/useApiQuery';
import { Dot } from '../../ui/Dot';

/** Marks the Moderation tab's icon while the queue has an item. Reports have no live topic. */
export function OpenReportsDot(): ReactElement | null {
  const { data } = useApiQuery('listReportedItems', { limit: 1 }, { refetchIntervalMs: MINUTE_MS });
  return data?.items.length ? <Dot testID="open-reports-dot" inset={-2} /> : null;
}
