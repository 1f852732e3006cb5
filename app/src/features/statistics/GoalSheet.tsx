import { valibotResolver } from '@hookform/resolvers/valibot';
import { goalBookCountSchema } from '@reading-habit/core/records/fields';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { createNumberFieldSchema } from '../log/forms';
import { FormSheet } from '../log/FormSheet';
import type { LogStore } from '../log/LogStore';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';

const goalFormSchema = v.object({ bookCount: createNumberFieldSchema(goalBookCountSchema) });

interface GoalSheetProps {
  logStore: LogStore;
  year: number;
  onClose: () => void;
}

export function GoalSheet({ logStore, year, onClose }: GoalSheetProps): ReactElement {
  const savedGoal = logStore.getGoal(year);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(goalFormSchema),
    defaultValues: { bookCount: String(savedGoal ?? '') },
  });

  async function saveGoal(bookCount: number | null): Promise<void> {
    if (await saveEdit(() => logStore.recordEditor.setGoal(year, bookCount))) onClose();
  }
  const submitGoal = handleSubmit(({ bookCount }) => saveGoal(bookCount));

  return (
    <FormSheet
      title={messages.goalName(year)}
      submitLabel={messages.saveGoal}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitGoal}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="bookCount"
        label={messages.goalField}
        hint={messages.goalHint}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submitGoal()}
      />
      {savedGoal !== null && (
        <Button variant="danger" label={messages.removeGoal} onPress={() => saveGoal(null)} />
      )}
    </FormSheet>
  );
}
