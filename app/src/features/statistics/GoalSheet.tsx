import { goalBookCountSchema } from '@reading-habit/core/records/fields';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { FieldSheet } from '../log/FieldSheet';
import { createNumberFieldSchema } from '../log/forms';
import type { LogStore } from '../log/LogStore';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';

const goalFieldSchema = createNumberFieldSchema(goalBookCountSchema);

interface GoalSheetProps {
  logStore: LogStore;
  year: number;
  onClose: () => void;
}

export function GoalSheet({ logStore, year, onClose }: GoalSheetProps): ReactElement {
  const savedGoal = logStore.getGoal(year);
  const saveGoal = (bookCount: number | null): Promise<void> =>
    logStore.recordEditor.setGoal(year, bookCount);

  async function removeGoal(): Promise<void> {
    if (await saveEdit(() => saveGoal(null))) onClose();
  }

  return (
    <FieldSheet
      title={messages.goalName(year)}
      submitLabel={messages.saveGoal}
      inputProps={{ label: messages.goalField, hint: messages.goalHint, inputMode: 'numeric' }}
      initialText={String(savedGoal ?? '')}
      schema={goalFieldSchema}
      onSave={saveGoal}
      onClose={onClose}
    >
      {savedGoal !== null && (
        <Button variant="danger" label={messages.removeGoal} onPress={removeGoal} />
      )}
    </FieldSheet>
  );
}
