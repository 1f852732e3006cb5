import { valibotResolver } from '@hookform/resolvers/valibot';
import type { LocalDate } from '@reading-habit/core/dates';
import { countPagesRead, getPageCount } from '@reading-habit/core/log/rules';
import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import Flame from 'lucide-react-native/icons/flame';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { memo, useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { formatLocalDate } from '../../ui/format';
import { FormField } from '../../ui/FormField';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useGrowStyle } from '../../ui/useGrowStyle';
import { messages as thoughtMessages } from '../thoughts/messages';
import { openNewThought } from '../thoughts/navigation';
import { EntryProgress } from './EntryProgress';
import type { EntryEditorProps } from './entryProps';
import { QUICK_LOG_FORM_SCHEMAS, toProgress, type QuickLog } from './forms';
import { FormSheet } from './FormSheet';
import { messages } from './messages';
import { getProgressUnit, getSavedPositionText, PositionField } from './PositionField';
import { saveEdit } from './saveEdit';
import { useFinishActions } from './useFinishActions';

const FIELD_MIN_WIDTH = 92;

interface QuickLogSheetProps extends EntryEditorProps {
  /** The session's date. Defaults to the day on which it is saved. */
  date?: LocalDate;
  initialMinutes?: number;
  /** Shown above the fields. */
  notice?: string;
  onSaved?: () => void;
  onClose: () => void;
}

/** Logs minutes as a session, a position as progress, or both in one edit. */
export const QuickLogSheet = memo(function QuickLogSheet(props: QuickLogSheetProps): ReactElement {
  const { logStore, entry, book, date, initialMinutes, notice, onSaved, onClose } = props;
  const { acknowledgeProgress } = useFinishActions(props);
  const pageCount = getPageCount(entry, book);
  const unit = getProgressUnit(props);
  const growStyle = useGrowStyle(FIELD_MIN_WIDTH);
  const positionGrowStyle = useGrowStyle(FIELD_MIN_WIDTH * (unit === 'audioMinutes' ? 2 : 1));
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(QUICK_LOG_FORM_SCHEMAS[unit]),
    defaultValues: { minutes: String(initialMinutes ?? ''), position: '' },
  });
  // Not `formState.isSubmitting`: rendering the sheet again takes longer than the save does.
  const isSavingRef = useRef(false);

  const getPagesRead = (page: number | null): number =>
    unit === 'page' && page && pageCount ? countPagesRead(entry.currentPage, page, pageCount) : 0;
  const typedPagesRead = getPagesRead(Number(useWatch({ control, name: 'position' })));

  async function saveQuickLog({ minutes, position }: QuickLog): Promise<void> {
    const progress = position === null ? undefined : toProgress(unit, position);
    if (minutes !== null) {
      const session = {
        date: date ?? logStore.getToday(),
        minutes,
        pagesRead: getPagesRead(position),
      };
      await logStore.addSession(entry.id, session, progress);
    } else if (progress) {
      await logStore.setProgress(entry.id, progress);
    }
  }

  async function saveAndClose(quickLog: QuickLog, openNextScreen?: () => void): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    if (!(await saveEdit(() => saveQuickLog(quickLog)))) {
      isSavingRef.current = false;
      return;
    }
    onClose();
    onSaved?.();
    openNextScreen?.();
    await acknowledgeProgress();
  }

  function submitQuickLog(openNextScreen?: () => void): void {
    void handleSubmit((quickLog) => saveAndClose(quickLog, openNextScreen))();
  }

  const fieldProps = {
    control,
    inputMode: 'numeric',
    enterKeyHint: 'done',
    onSubmitEditing: () => submitQuickLog(),
  } as const;

  return (
    <FormSheet
      title={book.title}
      submitLabel={messages.saveProgress}
      isDirty={formState.isDirty}
      onSubmit={() => submitQuickLog()}
      onClose={onClose}
    >
      {notice ? <Banner tone="accent" message={notice} /> : null}
      <EntryProgress showThoughts entry={entry} book={book} />
      <Row wrap gap="md" align="flex-start">
        <Column style={growStyle}>
          <FormField
            {...fieldProps}
            name="minutes"
            label={messages.minutes}
            autoFocus={!initialMinutes}
          />
        </Column>
        <Column style={positionGrowStyle}>
          <PositionField
            {...fieldProps}
            name="position"
            unit={unit}
            placeholder={getSavedPositionText(unit, entry)}
            hint={typedPagesRead > 0 ? messages.pagesReadCount(typedPagesRead) : undefined}
            autoFocus={Boolean(initialMinutes)}
          />
        </Column>
      </Row>
      {date && date !== logStore.getToday() ? (
        <Text variant="caption" color="muted">
          {messages.loggedFor(formatLocalDate(date, 'dayMonth'))}
        </Text>
      ) : null}
      {date && !logStore.isDateEligible(date) ? (
        <Banner message={messages.ineligibleDate} />
      ) : (
        <Banner tone="action" icon={Flame} message={messages.countingRule} />
      )}
      {!isPrivateBookId(book.id) && (
        <Button
          variant="text"
          icon={MessageSquarePlus}
          label={thoughtMessages.compose.afterLogging}
          onPress={() => submitQuickLog(() => openNewThought(book.id))}
        />
      )}
    </FormSheet>
  );
});
