import type { ImportReport } from '@reading-habit/core/imports/contract';
import { isImportActive } from '@reading-habit/core/imports/rules';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { messages } from './messages';

export function ImportOutcome({ report }: { report: ImportReport }): ReactElement {
  const { status, fileName, error, keptBooks } = report;
  return (
    <Card>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {fileName ?? messages.unnamedFile}
      </Text>
      <Text variant="title" headingLevel={2} aria-live="polite">
        {messages.headings[status]}
      </Text>
      {(status === 'running' || status === 'done') && <ImportCounts report={report} />}
      {isImportActive(report) && <Text color="muted">{messages.continuesInBackground}</Text>}
      {status === 'undone' && <Text color="muted">{messages.keptBooks(keptBooks)}</Text>}
      {error && <Text color="danger">{error.message}</Text>}
    </Card>
  );
}

function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  const { rows, imported, privateRows, unchangedRows } = report;
  const progressText = messages.progress(imported, rows);
  return (
    <>
      <ProgressBar percent={(imported / rows) * 100} label={progressText} />
      <Text variant="label">{progressText}</Text>
      <Row wrap align="flex-start" justify="space-around">
        <Stat value={imported - privateRows} label={messages.catalogueRows} />
        <Stat value={privateRows} label={messages.privateRows} />
      </Row>
      {unchangedRows > 0 && <Text color="muted">{messages.unchangedRows(unchangedRows)}</Text>}
      {privateRows > 0 && (
        <Text variant="caption" color="muted">
          {messages.privateHint}
        </Text>
      )}
    </>
  );
}
