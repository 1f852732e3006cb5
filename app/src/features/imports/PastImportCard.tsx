import type { ImportSummary } from '@reading-habit/core/imports/contract';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { formatTimestamp } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { messages } from './messages';
import { openImportReport } from './navigation';

export function PastImportCard({ summary }: { summary: ImportSummary }): ReactElement {
  const { id, fileName, status, rows, createdAt } = summary;
  return (
    <Card onPress={() => openImportReport(id)}>
      <Row>
        <Column grow>
          <Text variant="label" numberOfLines={2}>
            {fileName ?? messages.unnamedFile}
          </Text>
          <Text variant="caption" color="muted">
            {messages.summary(formatTimestamp(createdAt), rows)}
          </Text>
        </Column>
        <Tag
          label={messages.statusLabels[status]}
          tone={status === 'done' ? 'action' : 'neutral'}
        />
      </Row>
    </Card>
  );
}
