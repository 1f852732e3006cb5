import { hasErrorCode } from '@reading-habit/core/errors';
import type { ImportProblem } from '@reading-habit/core/imports/contract';
import { isImportActive } from '@reading-habit/core/imports/rules';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useIsOnline, useReader } from '../../services/hooks';
import { useApiQuery } from '../../services/useApiQuery';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { ErrorState } from '../../ui/ErrorState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { ReaderGate } from '../auth/ReaderGate';
import { ImportOutcome } from './ImportOutcome';
import { messages } from './messages';
import { UndoImportButton } from './UndoImportButton';
import { usePollWhileActive } from './usePollWhileActive';

export function ImportReportScreen(): ReactElement {
  const { importId } = useLocalSearchParams<{ importId: string }>();
  const isOnline = useIsOnline();
  const query = useApiQuery('getImport', { importId }, { enabled: useReader() !== null });
  const report = query.data;
  usePollWhileActive('getImport', report !== undefined && isImportActive(report));

  function renderUnavailable(): ReactElement {
    if (query.isLoading) return <SkeletonRows count={2} />;
    if (hasErrorCode(query.error, 'not_found')) return <ErrorState title={messages.notFound} />;
    return <ErrorState offline={!isOnline} onRetry={query.refetch} />;
  }

  if (!report) {
    return (
      <Screen title={messages.reportTitle}>
        <ReaderGate icon={FileUp} title={messages.heading} message={messages.guestMessage}>
          {renderUnavailable}
        </ReaderGate>
      </Screen>
    );
  }

  const { status, problems, problemCount } = report;
  const unlistedCount = problemCount - problems.length;
  const footer = (
    <ButtonRow>
      {(status === 'running' || status === 'done') && <UndoImportButton importId={importId} />}
      <Button grow label={messages.openLog} onPress={() => router.dismissTo('/log')} />
    </ButtonRow>
  );
  return (
    <Screen title={messages.reportTitle} scroll={false} footer={footer}>
      <List
        items={problems}
        getKey={({ row, message }) => `${row} ${message}`}
        renderItem={(problem) => <ProblemCard problem={problem} />}
        header={
          <Column gap="md">
            <ImportOutcome report={report} />
            {problemCount > 0 && <SectionHeader title={messages.problemsTitle(problemCount)} />}
          </Column>
        }
        footer={
          unlistedCount > 0 && <Text color="muted">{messages.unlistedProblems(unlistedCount)}</Text>
        }
        isOffline={!isOnline}
        empty={{
          icon: Check,
          title: messages.noProblemsTitle,
          message: messages.noProblemsMessage,
        }}
      />
    </Screen>
  );
}

function ProblemCard({ problem }: { problem: ImportProblem }): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label">{messages.problemRow(problem.row, problem.title)}</Text>
        <Text color="muted">{problem.message}</Text>
      </Column>
    </Card>
  );
}
