import type { ReactElement } from 'react';
import { Column } from './Column';
import { formatNumber } from './format';
import { Text } from './Text';
import { useGrowStyle } from './useGrowStyle';

const MIN_WIDTH = 68;

interface StatProps {
  value: string | number;
  label: string;
}

/** A figure over its label. Several in a `<Row wrap>` share its width. */
export function Stat({ value, label }: StatProps): ReactElement {
  return (
    <Column accessible align="center" style={useGrowStyle(MIN_WIDTH)}>
      <Text variant="title" align="center">
        {typeof value === 'number' ? formatNumber(value) : value}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
    </Column>
  );
}
