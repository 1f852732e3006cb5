import { valibotResolver } from '@hookform/resolvers/valibot';
import { memo, startTransition, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/Button';
import { InlineButton } from '../../ui/InlineButton';
import type { EntryEditorProps } from './entryProps';
import { PROGRESS_FORM_SCHEMAS, toProgress, type ProgressUnit } from './forms';
import { messages } from './messages';
import {
  getProgressUnit,
  getSavedPositionText,
  PositionField,
  toPositionText,
} from './PositionField';
import { saveEdit } from './saveEdit';
import { useFinishActions } from './useFinishActions';

/** Takes a page, a time or a percent, and offers to finish the book at 100%. */
export const ProgressForm = memo(function ProgressForm(props: EntryEditorProps): ReactElement {
  const [isPercentPreferred, setIsPercentPreferred] = useState(false);
  const bookUnit = getProgressUnit(props);
  const unit = isPercentPreferred ? 'percent' : bookUnit;
  return (
    <>
      <ProgressInput key={unit} unit={unit} {...props} />
      {bookUnit !== 'percent' && (
        <InlineButton
          label={messages.enterUnit[isPercentPreferred ? bookUnit : 'percent']}
          onPress={() => setIsPercentPreferred(!isPercentPreferred)}
        />
      )}
    </>
  );
});

function ProgressInput({
  logStore,
  entry,
  book,
  unit,
}: EntryEditorProps & { unit: ProgressUnit }): ReactElement {
  const { acknowledgeProgress } = useFinishActions({ logStore, entry, book });
  const { control, handleSubmit, reset } = useForm({
    resolver: valibotResolver(PROGRESS_FORM_SCHEMAS[unit]),
    // Progress from another device replaces the field's text, unless the reader has changed it.
    values: { value: getSavedPositionText(unit, entry) },
    resetOptions: { keepDirtyValues: true },
  });

  const submitProgress = handleSubmit(async ({ value }) => {
    if (!(await saveEdit(() => logStore.setProgress(entry.id, toProgress(unit, value))))) return;
    // A transition, so that the form's render does not delay the paint of the new progress.
    startTransition(() =>
      reset({ value: toPositionText(unit, value) }, { keepDirtyValues: false }),
    );
    Keyboard.dismiss();
    await acknowledgeProgress();
  });

  return (
    <>
      <PositionField
        control={control}
        name="value"
        unit={unit}
        selectTextOnFocus
        onSubmitEditing={() => submitProgress()}
      />
      <Button label={messages.saveProgress} onPress={submitProgress} />
    </>
  );
}
