import { valibotResolver } from '@hookform/resolvers/valibot';
import { MAX_SESSION_NOTE_LENGTH, type ReadingSession } from '@reading-habit/core/log/rows';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Column } from '../../ui/Column';
import { DateField } from '../../ui/DateField';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Row';
import { showToast } from '../../ui/toast';
import { typography } from '../../ui/tokens';
import { createSessionFormSchema } from './forms';
import { FormSheet } from './FormSheet';
import type { SessionFields } from './edits/SessionEdits';
import type { LogStore } from './LogStore';
import { messages } from './messages';
import { saveEdit } from './saveEdit';

interface SessionSheetProps {
  logStore: LogStore;
  /** Fills the form. Absent for a new session. */
  session?: ReadingSession;
  /** The server rejected `session`, so its date is not known to be valid. */
  isRejected?: boolean;
  /** Rendered under the pages field. `pagesRead` is NaN while that field is not a number. */
  renderPagesOption?: (pagesRead: number) => ReactNode;
  onSave: (fields: SessionFields) => Promise<unknown>;
  /** Called after `onClose`. Defaults to showing a toast. */
  onSaved?: () => void;
  onClose: () => void;
}

export function SessionSheet({
  logStore,
  session,
  isRejected,
  renderPagesOption,
  onSave,
  onSaved = () => showToast(messages.sessionSaved),
  onClose,
}: SessionSheetProps): ReactElement {
  const today = logStore.getToday();
  // After travelling west, a saved session can be dated later than today.
  const maxDate = session && !isRejected && session.date > today ? session.date : today;
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(createSessionFormSchema(maxDate)),
    defaultValues: {
      date: session?.date ?? today,
      minutes: String(session?.minutes ?? ''),
      pagesRead: String(session?.pagesRead || ''),
      note: session?.note ?? '',
    },
  });
  const { field: dateField } = useController({ control, name: 'date' });
  const pagesRead = Number(useWatch({ control, name: 'pagesRead' }));
  const isEligible =
    dateField.value === session?.date
      ? session.isEligible
      : logStore.isDateEligible(dateField.value);

  const submitSession = handleSubmit(async (fields) => {
    if (!(await saveEdit(() => onSave(fields)))) return;
    onClose();
    onSaved();
  });

  return (
    <FormSheet
      title={session ? messages.editSession : messages.addSession}
      submitLabel={messages.saveSession}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitSession}
      onClose={onClose}
    >
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormField
            control={control}
            name="minutes"
            label={messages.minutes}
            inputMode="numeric"
            autoFocus={!session}
          />
        </Column>
        <Column grow>
          <FormField
            control={control}
            name="pagesRead"
            label={messages.pagesRead}
            placeholder={messages.optional}
            inputMode="numeric"
          />
        </Column>
      </Row>
      {renderPagesOption?.(pagesRead)}
      <DateField
        label={messages.date}
        value={dateField.value}
        onChange={dateField.onChange}
        maxDate={maxDate}
        hint={isEligible ? undefined : messages.ineligibleDate}
        error={formState.errors.date?.message}
      />
      <FormField
        control={control}
        name="note"
        label={messages.note}
        placeholder={messages.optional}
        hint={messages.noteHint}
        multiline
        maxCharacters={MAX_SESSION_NOTE_LENGTH}
        style={typography.prose}
      />
    </FormSheet>
  );
}
