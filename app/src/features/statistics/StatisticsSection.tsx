import { getYear, listYears, type Period } from '@reading-habit/core/statistics/periods';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { SCROLL_REGION_PROPS } from '../../ui/keyboardAccess';
import { Row } from '../../ui/Row';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { useScreenSideMargin } from '../../ui/sideMargin';
import { SkeletonRows } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { formatSubject } from '../books/bookText';
import type { LogStore } from '../log/LogStore';
import { openLog } from '../log/navigation';
import { HeatMap } from './HeatMap';
import { messages } from './messages';
import { PaceCard } from './PaceCard';
import { RankingCard } from './RankingCard';
import { RatingsChart } from './RatingsChart';
import { SummaryCard } from './SummaryCard';
import { TotalsChart } from './TotalsChart';
import { useStatistics } from './useStatistics';
import { YearInReviewCard } from './YearInReviewCard';

interface StatisticsSectionProps {
  logStore: LogStore;
}

/** The Log tab's Statistics segment. It waits for the whole log, since a part gives wrong totals. */
export const StatisticsSection = observer(function StatisticsSection({
  logStore,
}: StatisticsSectionProps): ReactElement {
  return logStore.isLoading ? <SkeletonRows /> : <PeriodStatistics logStore={logStore} />;
});

const PeriodStatistics = observer(function PeriodStatistics({
  logStore,
}: StatisticsSectionProps): ReactElement {
  const today = logStore.getToday();
  const [period, setPeriod] = useState<Period>(getYear(today));
  const sideMargin = useScreenSideMargin();
  const refreshControl = useRefreshControl(() => logStore.syncNow());
  const statistics = useStatistics(logStore, period);
  const chartProps = { statistics, period };
  const hasReading = Object.values(statistics.totals).some(Boolean);
  const years = listYears([
    today,
    ...logStore.entries.map((entry) => entry.finishedAt),
    ...logStore.sessions.map((session) => session.date),
  ]);
  const hasHistory = years.length > 1 || logStore.entriesByStatus.finished.length > 0;
  const emptyProps =
    hasHistory && period !== 'all'
      ? {
          title: messages.emptyYearTitle(period),
          action: { label: messages.showAllTime, onPress: () => setPeriod('all') },
        }
      : { title: messages.emptyTitle, action: { label: messages.openLog, onPress: openLog } };

  return (
    <View style={[styles.container, { marginHorizontal: -sideMargin }]}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: sideMargin }]}
        {...SCROLL_REGION_PROPS}
      >
        <ScrollingRow>
          <Row role="radiogroup" aria-label={messages.period} style={styles.periods}>
            {(['all', ...years] as const).map((option) => (
              <Chip
                key={option}
                role="radio"
                label={option === 'all' ? messages.allTime : String(option)}
                selected={option === period}
                onPress={() => setPeriod(option)}
              />
            ))}
          </Row>
        </ScrollingRow>
        <SummaryCard logStore={logStore} {...chartProps} />
        {hasReading ? (
          <>
            <TotalsChart metric="bookCount" {...chartProps} />
            <HeatMap today={today} {...chartProps} />
            {period !== 'all' && (
              <YearInReviewCard year={period} finishedReads={statistics.finishedReads} />
            )}
            <TotalsChart metric="pageCount" {...chartProps} />
            <TotalsChart metric="minutes" {...chartProps} />
            <PaceCard {...chartProps} />
            <RankingCard
              title={messages.subjects}
              ranking={statistics.subjects}
              formatName={formatSubject}
            />
            <RankingCard title={messages.authors} ranking={statistics.authors} />
            <RatingsChart {...chartProps} />
          </>
        ) : (
          <EmptyState icon={ChartColumn} message={messages.emptyMessage} {...emptyProps} />
        )}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.xl },
  periods: { marginVertical: -spacing.sm },
});
