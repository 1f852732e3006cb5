import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { spacing } from '../../ui/tokens';
import { RemindersRow } from './RemindersRow';

export function RemindersOffer(): ReactElement {
  return (
    <Card style={styles.card}>
      <RemindersRow />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
