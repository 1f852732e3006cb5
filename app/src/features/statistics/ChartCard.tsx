import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

interface ChartCardProps {
  title: string;
  /** States the chart's finding. Omit it only where the content is text already. */
  summary?: string;
  children: ReactNode;
}

export function ChartCard({ title, summary, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      {children}
      {summary ? (
        <Text variant="caption" color="muted">
          {summary}
        </Text>
      ) : null}
    </Card>
  );
}
