import { countDaysBetween, type LocalDate } from '@reading-habit/core/dates';
import { estimateArrivals } from '@reading-habit/core/pace/rules';
import type { Step } from '@reading-habit/core/roadmaps/contract';
import { useReader } from '../../services/hooks';
import { formatLocalDate, type DateStyle } from '../../ui/format';
import { messages } from './messages';
import { listRemainingBooks } from './remainingBooks';
import { usePace } from './usePace';

/** A date further away than this is shown with its year. */
const MAX_DAYS_WITHOUT_YEAR = 300;

interface RoadmapForecast {
  /** "by 13 Jan", for each step that is not done. */
  arrivalTextByBookId: ReadonlyMap<string, string>;
  /** "done by 28 February at your pace". */
  completionText?: string;
}

const NO_FORECAST: RoadmapForecast = { arrivalTextByBookId: new Map() };

function formatArrivalDate(date: LocalDate, today: LocalDate, style: DateStyle): string {
  const isDistant = countDaysBetween(today, date) > MAX_DAYS_WITHOUT_YEAR;
  return formatLocalDate(date, isDistant ? 'medium' : style);
}

/** Is empty with too little history. The caller must be a MobX observer. */
export function useRoadmapForecast(steps: readonly Step[]): RoadmapForecast {
  const logStore = useReader()?.logStore;
  const estimate = usePace();
  if (!logStore || !estimate) return NO_FORECAST;

  const { pace, today } = estimate;
  const arrivals = estimateArrivals(listRemainingBooks(steps, logStore), pace, today);
  const lastDate = arrivals.at(-1)?.date;
  return {
    arrivalTextByBookId: new Map(
      arrivals.map(({ book, date }) => [
        book.bookId,
        messages.arrival(formatArrivalDate(date, today, 'short')),
      ]),
    ),
    completionText: lastDate && messages.completion(formatArrivalDate(lastDate, today, 'dayMonth')),
  };
}
