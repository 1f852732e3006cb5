import { getGoalProgress } from '@reading-habit/core/statistics/goal';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { InlineButton } from '../../ui/InlineButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import type { LogStore } from '../log/LogStore';
import { GoalSheet } from './GoalSheet';
import { messages } from './messages';

interface GoalSectionProps {
  logStore: LogStore;
  year: number;
  finishedCount: number;
}

/** The year's finished books, against its goal if it has one. */
export const GoalSection = observer(function GoalSection(props: GoalSectionProps): ReactElement {
  const { logStore, year, finishedCount } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const goalCount = logStore.getGoal(year);
  return (
    <>
      {goalCount === null ? (
        <SectionHeader
          title={messages.yearTotal(year, finishedCount)}
          action={{ label: messages.setGoal, onPress: openSheet }}
        />
      ) : (
        <GoalProgress {...props} goalCount={goalCount} onEdit={openSheet} />
      )}
      {isSheetOpen && (
        <GoalSheet logStore={logStore} year={year} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
});

function GoalProgress({
  logStore,
  onEdit,
  ...goal
}: GoalSectionProps & { goalCount: number; onEdit: () => void }): ReactElement {
  const { percent, status, bookDifference } = getGoalProgress(goal, logStore.getToday());
  const isShort = status === 'behind' || status === 'ended';
  return (
    <Column gap="sm">
      <Row>
        <Column grow>
          <Text variant="heading" headingLevel={2}>
            {messages.goalTitle(goal.year, goal.finishedCount, goal.goalCount)}
          </Text>
        </Column>
        <Text variant="label">{messages.percent(percent)}</Text>
      </Row>
      <ProgressBar percent={percent} label={messages.goalName(goal.year)} />
      <Row>
        <Column grow>
          <Text variant="caption" color={isShort ? 'muted' : 'action'}>
            {messages.goalStatuses[status](bookDifference)}
          </Text>
        </Column>
        <InlineButton label={messages.editGoal} onPress={onEdit} />
      </Row>
    </Column>
  );
}
