import { valibotResolver } from '@hookform/resolvers/valibot';
import { getPageCount, getProgressPercent } from '@reading-habit/core/log/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Row';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import type { EntryEditorProps } from './entryProps';
import { finishEntry } from './finishEntry';
import { PROGRESS_FORM_SCHEMAS, type ProgressUnit } from './forms';
import { messages } from './messages';
import { saveEdit } from './saveEdit';

interface ProgressFormProps extends EntryEditorProps {
  autoFocus?: boolean;
  onSaved?: () => void;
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
  unit,
  autoFocus,
  onSaved,
}: ProgressFormProps & { unit: ProgressUnit }): ReactElement {
  const confirm = useConfirm();
  const savedValue = unit === 'page' ? entry.currentPage : getProgressPercent(entry);
  const { control, handleSubmit, reset } = useForm({
    resolver: valibotResolver(PROGRESS_FORM_SCHEMAS[unit]),
    // Progress from another device replaces the field's text, unless the reader has changed it.
    values: { value: savedValue > 0 ? String(savedValue) : '' },
    resetOptions: { keepDirtyValues: true },
  });

  const submitProgress = handleSubmit(async ({ value }) => {
    const progress = unit === 'page' ? { page: value } : { percent: value };
    if (!(await saveEdit(() => logStore.setProgress(entry.id, progress)))) return;
    reset({ value: String(value) }, { keepDirtyValues: false });
    Keyboard.dismiss();
    onSaved?.();

    if (logStore.getEntry(entry.id)?.percent !== 100) showToast(messages.progressSaved);
    else if (await confirm(messages.finishConfirmation)) await finishEntry(logStore, entry.id);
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
        autoFocus={autoFocus}
        selectTextOnFocus
        onSubmitEditing={() => submitProgress()}
      />
      <Button label={messages.saveProgress} onPress={submitProgress} />
    </>
  );
}

// The negative margin aligns the labels, not their larger touch targets, with the content.
const styles = StyleSheet.create({ textButtons: { margin: -spacing.sm } });
