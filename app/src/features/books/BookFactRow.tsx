import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import type { BookFact } from './bookFacts';

export function BookFactRow({ label, value }: BookFact): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap accessible justify="space-between" style={styles.row}>
      <Text color="muted">{label}</Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.line },
  value: { flexShrink: 1 },
}));
