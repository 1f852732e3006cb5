import { getYear, type Bucket, type Period } from '@reading-habit/core/statistics/periods';
import { formatDuration, formatLocalDate, formatNumber } from '../../ui/format';
import { messages } from './messages';

/** Formats "45 min" or "246 h", which fit a third of a card. */
export function formatTotalTime(minutes: number): string {
  return minutes < 60 ? formatDuration(minutes) : messages.hours(roundFigure(minutes / 60));
}

/** Keeps one decimal below 10, and none from there. */
function roundFigure(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Formats "2.5", "840" or "1.2k", which fit above a bar. */
export function formatCompactNumber(value: number): string {
  return value < 1000
    ? formatNumber(roundFigure(value))
    : messages.thousands(roundFigure(value / 1000));
}

export function formatMean(value: number | null): string {
  return value === null ? messages.noValue : formatNumber(Math.round(value));
}

/** Returns a bucket's name in a sentence ("July") and on an axis ("J"). */
export function getBucketNames(
  { startDate, includesEarlier }: Bucket,
  period: Period,
): { name: string; axisLabel: string } {
  if (period !== 'all') {
    const name = formatLocalDate(startDate, 'month');
    return { name, axisLabel: name.charAt(0) };
  }
  const year = getYear(startDate);
  const axisLabel = messages.shortYear(year);
  return includesEarlier
    ? { name: messages.andEarlier(year), axisLabel: messages.upTo(axisLabel) }
    : { name: String(year), axisLabel };
}
