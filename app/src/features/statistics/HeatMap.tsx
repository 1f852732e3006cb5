import type { LocalDate } from '@reading-habit/core/dates';
import { listHeatMapDays, type HeatMapDay } from '@reading-habit/core/statistics/heatMap';
import { findMaxBy } from '@reading-habit/core/statistics/ranking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { formatDuration, formatLocalDate } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { ChartCard } from './ChartCard';
import { messages } from './messages';
import type { StatisticsProps } from './useStatistics';

// A year wraps onto two bands, because 53 columns are too narrow on a phone.
const WEEKS_PER_BAND = 27;
const CELL_SIZE = 10;
const CELL_PITCH = 12;
const CELL_RADIUS = 2.5;
const MONTH_LABEL_HEIGHT = 20;
const MONTH_LABEL_WIDTH = 24;
const BAND_WIDTH = WEEKS_PER_BAND * CELL_PITCH;
const BAND_HEIGHT = MONTH_LABEL_HEIGHT + 7 * CELL_PITCH;
const OPACITY_BY_LEVEL = [1, 0.3, 0.5, 0.75, 1];
const FUTURE_OPACITY = 0.4;

export function HeatMap({
  statistics,
  period,
  today,
}: StatisticsProps & { today: LocalDate }): ReactElement | null {
  const days = listHeatMapDays(statistics.minutesByDate, period, today);
  const peak = findMaxBy(days, (day) => day.minutes);
  if (!peak) return null;

  const summary = messages.heatMapSummary(
    days.filter((day) => day.minutes > 0).length,
    formatLocalDate(peak.date, 'dayMonth'),
    formatDuration(peak.minutes),
  );
  return (
    <ChartCard
      title={period === 'all' ? messages.heatMapAllTime : messages.heatMap}
      summary={summary}
    >
      <View aria-hidden style={styles.chart}>
        <DayGrid days={days} today={today} />
        <Legend />
      </View>
    </ChartCard>
  );
}

function getBandIndex({ weekIndex }: HeatMapDay): number {
  return Math.floor(weekIndex / WEEKS_PER_BAND);
}

/** Returns the top left corner of the day's column. */
function getWeekOrigin(day: HeatMapDay): { x: number; y: number } {
  return {
    x: (day.weekIndex % WEEKS_PER_BAND) * CELL_PITCH,
    y: getBandIndex(day) * BAND_HEIGHT + MONTH_LABEL_HEIGHT,
  };
}

/** Omits a band that lies wholly in the future. */
function DayGrid({ days, today }: { days: HeatMapDay[]; today: LocalDate }): ReactElement {
  const { colors, fontFamily } = useTheme();
  const bandCount = Math.max(0, ...days.filter(({ date }) => date <= today).map(getBandIndex)) + 1;
  const visibleDays = days.filter((day) => getBandIndex(day) < bandCount);
  const height = bandCount * BAND_HEIGHT;

  return (
    <View style={{ aspectRatio: BAND_WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BAND_WIDTH} ${height}`}>
        {visibleDays
          .filter(({ date }) => date.endsWith('-01'))
          .map((day) => (
            <SvgText
              key={day.date}
              x={Math.min(getWeekOrigin(day).x, BAND_WIDTH - MONTH_LABEL_WIDTH)}
              y={getWeekOrigin(day).y - 5}
              fill={colors.muted}
              fontFamily={fontFamily.sans}
              fontSize={11}
            >
              {formatLocalDate(day.date, 'shortMonth')}
            </SvgText>
          ))}
        {visibleDays.map((day) => (
          <Rect
            key={day.date}
            x={getWeekOrigin(day).x}
            y={getWeekOrigin(day).y + day.weekday * CELL_PITCH}
            width={CELL_SIZE}
            height={CELL_SIZE}
            rx={CELL_RADIUS}
            fill={day.level === 0 ? colors.line : colors.accent}
            fillOpacity={day.date > today ? FUTURE_OPACITY : OPACITY_BY_LEVEL[day.level]}
          />
        ))}
      </Svg>
    </View>
  );
}

function Legend(): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" justify="flex-end" style={styles.legend}>
      <Text variant="caption" color="muted">
        {messages.less}
      </Text>
      {OPACITY_BY_LEVEL.map((opacity, level) => (
        <View
          key={level}
          style={[
            styles.swatch,
            { opacity, backgroundColor: level === 0 ? colors.line : colors.accent },
          ]}
        />
      ))}
      <Text variant="caption" color="muted">
        {messages.more}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The month labels scale with the grid's width.
  chart: { width: '100%', maxWidth: BAND_WIDTH * 1.3, alignSelf: 'center' },
  legend: { marginTop: 4 },
  swatch: { width: CELL_SIZE, height: CELL_SIZE, borderRadius: CELL_RADIUS },
});
