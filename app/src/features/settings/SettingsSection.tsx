import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { SectionHeader } from '../../ui/SectionHeader';
import { spacing } from '../../ui/tokens';

interface SettingsSectionProps {
  title: string;
  /** ListRows or SwitchRows, with Dividers between them. */
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <SectionHeader title={title} />
      <Card style={styles.card}>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  card: { gap: 0, paddingVertical: spacing.xs },
});
