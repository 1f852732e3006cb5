import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import type { LogStore } from '../log/LogStore';
import { GoalSection } from './GoalSection';
import { messages } from './messages';
import { formatMean, formatTotalTime } from './statisticsText';
import type { StatisticsProps } from './useStatistics';

export function SummaryCard({
  logStore,
  statistics,
  period,
}: StatisticsProps & { logStore: LogStore }): ReactElement {
  const { totals, pace, undatedBookCount } = statistics;
  return (
    <Card>
      {period === 'all' ? (
        <Column>
          <SectionHeader title={messages.allTimeTotal(totals.bookCount)} />
          {undatedBookCount > 0 && (
            <Text variant="caption" color="muted">
              {messages.undated(undatedBookCount)}
            </Text>
          )}
        </Column>
      ) : (
        <GoalSection logStore={logStore} year={period} finishedCount={totals.bookCount} />
      )}
      <Row wrap align="flex-start">
        <Stat value={totals.pageCount} label={messages.pagesLabel} />
        <Stat value={formatTotalTime(totals.minutes)} label={messages.timeLabel} />
        <Stat value={formatMean(pace.pagesPerHour)} label={messages.speedLabel} />
      </Row>
    </Card>
  );
}
