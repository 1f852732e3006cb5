import { sumTotals, type Totals } from '@reading-habit/core/statistics/activity';
import { findMaxBy } from '@reading-habit/core/statistics/ranking';
import type { ReactElement } from 'react';
import { formatDuration } from '../../ui/format';
import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';
import { messages } from './messages';
import { getBucketNames } from './statisticsText';
import type { StatisticsProps } from './useStatistics';

const AMOUNT_FORMATTERS = {
  bookCount: messages.books,
  pageCount: messages.pages,
  minutes: formatDuration,
};

/** Books, pages or hours, by month or by year. With none in the period it takes no space. */
export function TotalsChart({
  statistics: { buckets },
  period,
  metric,
}: StatisticsProps & { metric: keyof Totals }): ReactElement | null {
  const peak = findMaxBy(buckets, (bucket) => bucket[metric]);
  if (!peak) return null;

  const formatAmount = AMOUNT_FORMATTERS[metric];
  const bars = buckets.map((bucket) => {
    const { name, axisLabel } = getBucketNames(bucket, period);
    const value = metric === 'minutes' ? bucket.minutes / 60 : bucket[metric];
    return { value, axisLabel, description: `${name}: ${formatAmount(bucket[metric])}` };
  });
  const summary = messages.chartSummary(
    formatAmount(sumTotals(buckets)[metric]),
    getBucketNames(peak, period).name,
    formatAmount(peak[metric]),
  );
  return (
    <ChartCard title={messages.chartTitles[metric]} summary={summary}>
      <BarChart bars={bars} />
    </ChartCard>
  );
}
