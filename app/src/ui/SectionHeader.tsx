import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { Row } from './Row';
import { Text } from './Text';
import { spacing } from './tokens';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row wrap style={styles.header}>
      <Text variant="heading" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 28 },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { margin: -spacing.sm },
});
