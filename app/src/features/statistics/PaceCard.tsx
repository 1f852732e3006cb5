import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Stat } from '../../ui/Stat';
import { ChartCard } from './ChartCard';
import { messages } from './messages';
import { formatMean, formatTotalTime } from './statisticsText';
import type { StatisticsProps } from './useStatistics';

export function PaceCard({ statistics }: StatisticsProps): ReactElement {
  const { minutesPerReadingDay, daysPerBook, pagesPerBook } = statistics.pace;
  return (
    <ChartCard title={messages.pace}>
      <Row wrap align="flex-start">
        <Stat
          value={minutesPerReadingDay ? formatTotalTime(minutesPerReadingDay) : messages.noValue}
          label={messages.perReadingDay}
        />
        <Stat value={formatMean(daysPerBook)} label={messages.daysPerBook} />
        <Stat value={formatMean(pagesPerBook)} label={messages.pagesPerBook} />
      </Row>
    </ChartCard>
  );
}
