import { valibotResolver } from '@hookform/resolvers/valibot';
import { getPageCount, getProgressPercent } from '@reading-habit/core/log/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Row';
import { spacing } from '../../ui/tokens';
import type { EntryEditorProps } from './entryProps';
import { PROGRESS_FORM_SCHEMAS, toProgress, type ProgressUnit } from './forms';
import { messages } from './messages';
import { saveEdit } from './saveEdit';
import { useFinishActions } from './useFinishActions';

interface ProgressFormProps extends EntryEditorProps {
  /** A text button beside the one that switches the unit. */
  secondaryAction?: ReactNode;
}

/** Takes a page or a percent, and offers to finish the book at 100%. */
export function ProgressForm({ secondaryAction, ...props }: ProgressFormProps): ReactElement {
  const [preferredUnit, setPreferredUnit] = useState<ProgressUnit>('page');
  const hasPageCount = getPageCount(props.entry, props.book) !== null;
  const unit = hasPageCount ? preferredUnit : 'percent';
  return (
    <>
      <ProgressInput key={unit} unit={unit} {...props} />
      <Row wrap justify="space-between" style={styles.textButtons}>
        {hasPageCount && (
          <Button
            variant="text"
            label={unit === 'page' ? messages.enterPercent : messages.enterPage}
            onPress={() => setPreferredUnit(unit === 'page' ? 'percent' : 'page')}
          />
        )}
        {secondaryAction}
      </Row>
    </>
  );
}

function ProgressInput({
  logStore,
  entry,
  book,
  unit,
}: ProgressFormProps & { unit: ProgressUnit }): ReactElement {
  const { acknowledgeProgress } = useFinishActions({ logStore, entry, book });
  const savedValue = unit === 'page' ? entry.currentPage : getProgressPercent(entry);
  const { control, handleSubmit, reset } = useForm({
    resolver: valibotResolver(PROGRESS_FORM_SCHEMAS[unit]),
    // Progress from another device replaces the field's text, unless the reader has changed it.
    values: { value: savedValue > 0 ? String(savedValue) : '' },
    resetOptions: { keepDirtyValues: true },
  });

  const submitProgress = handleSubmit(async ({ value }) => {
    if (!(await saveEdit(() => logStore.setProgress(entry.id, toProgress(unit, value))))) return;
    reset({ value: String(value) }, { keepDirtyValues: false });
    Keyboard.dismiss();
    await acknowledgeProgress();
  });

  return (
    <>
      <FormField
        control={control}
        name="value"
        label={unit === 'page' ? messages.currentPage : messages.percentRead}
        placeholder="0"
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        onSubmitEditing={() => submitProgress()}
      />
      <Button label={messages.saveProgress} onPress={submitProgress} />
    </>
  );
}

// The negative margin aligns the labels, not their larger touch targets, with the content.
const styles = StyleSheet.create({ textButtons: { margin: -spacing.sm } });
