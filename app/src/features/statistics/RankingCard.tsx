import type { RankedName } from '@reading-habit/core/statistics/ranking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { ChartCard } from './ChartCard';
import { messages } from './messages';

interface RankingCardProps {
  title: string;
  /** Commonest first. */
  ranking: readonly RankedName[];
  formatName?: (name: string) => string;
}

export function RankingCard({
  title,
  ranking,
  formatName = String,
}: RankingCardProps): ReactElement | null {
  const styles = useStyles();
  const maxCount = ranking[0]?.count;
  if (!maxCount) return null;
  return (
    <ChartCard title={title}>
      {ranking.map(({ name, count }) => (
        <Column key={name} accessible gap="xs">
          <Row>
            <Column grow>
              <Text numberOfLines={2}>{formatName(name)}</Text>
            </Column>
            <Text variant="caption" color="muted">
              {messages.books(count)}
            </Text>
          </Row>
          <View style={[styles.bar, { width: `${(count * 100) / maxCount}%` }]} />
        </Column>
      ))}
    </ChartCard>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.action },
}));
