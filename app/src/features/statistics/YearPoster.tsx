import { sortReadsBy } from '@reading-habit/core/records/query';
import type { Read } from '@reading-habit/core/records/rules';
import type { Statistics } from '@reading-habit/core/statistics/rules';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BookCover } from '../../ui/BookCover';
import { Column } from '../../ui/Column';
import { formatNumber } from '../../ui/format';
import { Row } from '../../ui/Row';
import { posterColors, spacing, strongFont, typography } from '../../ui/tokens';
import { listHighlights } from './highlights';
import { messages } from './messages';
import { formatTotalTime } from './statisticsText';

/** From left to right: the rank by rating of the cover that stands there, and its share of the width. */
const SHELF_SLOTS = [
  { rank: 3, widthRatio: 0.135 },
  { rank: 1, widthRatio: 0.165 },
  { rank: 0, widthRatio: 0.21 },
  { rank: 2, widthRatio: 0.165 },
  { rank: 4, widthRatio: 0.135 },
];

interface YearPosterProps {
  year: number;
  statistics: Statistics;
  goalCount: number | null;
  width: number;
  ref: Ref<View>;
}

/** The picture itself. It looks the same in both themes, and names no account. */
export function YearPoster({
  year,
  statistics,
  goalCount,
  width,
  ref,
}: YearPosterProps): ReactElement {
  const { bookCount, pageCount, minutes } = statistics.totals;
  return (
    // Android can capture only a view that is not collapsed into its parent.
    <View ref={ref} collapsable={false} style={{ width }}>
      <View style={styles.top}>
        <Column accessible role="heading" aria-level={2} align="center">
          <Text style={styles.heading}>{messages.reviewHeading}</Text>
          <Text allowFontScaling={false} style={styles.year}>
            {year}
          </Text>
        </Column>
        <Shelf reads={statistics.finishedReads} width={width} />
      </View>
      <View style={styles.bottom}>
        <Row wrap justify="space-evenly" gap="lg">
          <Figure value={formatNumber(bookCount)} label={messages.booksLabel(bookCount)} />
          {pageCount > 0 && <Figure value={formatNumber(pageCount)} label={messages.pagesLabel} />}
          {minutes > 0 && <Figure value={formatTotalTime(minutes)} label={messages.timeLabel} />}
        </Row>
        <View>
          {listHighlights(statistics, goalCount).map(({ label, value }) => (
            <Row key={label} wrap accessible gap="lg" style={[styles.highlight, { rowGap: 0 }]}>
              <Text style={styles.label}>{label}</Text>
              <Text numberOfLines={2} style={styles.highlightValue}>
                {value}
              </Text>
            </Row>
          ))}
        </View>
        <Text style={styles.appName}>{messages.appName}</Text>
      </View>
    </View>
  );
}

function Shelf({ reads, width }: { reads: readonly Read[]; width: number }): ReactElement {
  const booksById = new Map(sortReadsBy(reads, 'rating').map(({ book }) => [book.id, book]));
  const books = [...booksById.values()];
  return (
    <Row gap="xs" align="flex-end" justify="center">
      {SHELF_SLOTS.map(({ rank, widthRatio }) => {
        const book = books[rank];
        return book && <BookCover key={rank} book={book} width={Math.round(width * widthRatio)} />;
      })}
    </Row>
  );
}

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column accessible align="center">
      <Text style={styles.figure}>{value}</Text>
      <Text style={styles.label}>{label}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  top: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    borderBottomWidth: 5,
    borderBottomColor: posterColors.shelf,
    backgroundColor: posterColors.paper,
  },
  heading: { ...typography.overline, letterSpacing: 2, color: posterColors.accent },
  year: {
    ...strongFont.serif,
    fontSize: 60,
    lineHeight: 68,
    color: posterColors.ink,
  },
  bottom: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    backgroundColor: posterColors.ink,
  },
  figure: { ...typography.display, color: posterColors.paper },
  label: { ...typography.caption, color: posterColors.label },
  highlight: { paddingVertical: 6, borderTopWidth: 1, borderTopColor: posterColors.line },
  highlightValue: {
    ...typography.heading,
    flexGrow: 1,
    flexShrink: 1,
    fontSize: 15,
    lineHeight: 22,
    textAlign: 'right',
    color: posterColors.paper,
  },
  appName: {
    ...typography.overline,
    fontSize: 10,
    letterSpacing: 2,
    textAlign: 'center',
    color: posterColors.label,
  },
});
