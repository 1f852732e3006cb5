import { sumNumbers } from '@reading-habit/core/pace/rules';
import type { ReactElement } from 'react';
import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';
import { messages } from './messages';
import type { StatisticsProps } from './useStatistics';

export function RatingsChart({ statistics }: StatisticsProps): ReactElement | null {
  const { ratingCounts, meanRating } = statistics;
  if (meanRating === null) return null;
  const ratedCount = sumNumbers(ratingCounts.map(({ count }) => count));
  const bars = ratingCounts.map(({ rating, count }) => ({
    value: count,
    axisLabel: Number.isInteger(rating) ? String(rating) : `${Math.floor(rating) || ''}½`,
    description: `${messages.stars(rating)}: ${messages.books(count)}`,
  }));
  return (
    <ChartCard title={messages.ratings} summary={messages.ratingSummary(meanRating, ratedCount)}>
      <BarChart bars={bars} />
    </ChartCard>
  );
}
