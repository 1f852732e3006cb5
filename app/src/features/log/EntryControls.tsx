import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { TimerButton } from '../timer/TimerButton';
import { EntryProgress } from './EntryProgress';
import type { EntryEditorProps } from './entryProps';
import { FinishBookButton } from './FinishBookButton';
import { LogMinutesButton } from './LogMinutesButton';
import { messages } from './messages';
import { PageOverflowBanner } from './PageOverflowBanner';
import { ProgressForm } from './ProgressForm';
import { saveEdit } from './saveEdit';

/** The main actions of an entry, which depend on its status. */
export const EntryControls = memo(function EntryControls(props: EntryEditorProps): ReactElement {
  const { logStore, entry, book } = props;
  const startReading = (): unknown => saveEdit(() => logStore.setStatus(entry.id, 'reading'));
  const startReread = (): unknown =>
    saveEdit(async () => router.setParams({ entryId: await logStore.startReading(book) }));

  switch (entry.status) {
    case 'want':
      return <Button label={messages.startReading} onPress={startReading} />;
    case 'reading':
      return <ReadingControls {...props} />;
    case 'finished':
      return (
        <Button variant="quiet" icon={Repeat} label={messages.readAgain} onPress={startReread} />
      );
    case 'dropped':
      return (
        <Card>
          <EntryProgress showThoughts entry={entry} book={book} />
          <Button label={messages.resumeReading} onPress={startReading} />
          <Button variant="quiet" label={messages.startOver} onPress={startReread} />
        </Card>
      );
  }
});

function ReadingControls(props: EntryEditorProps): ReactElement {
  const { entry, book } = props;
  // Saved progress is painted before the controls are rendered.
  const deferredEntry = useDeferredValue(entry);
  return (
    <>
      <Card>
        <EntryProgress showThoughts entry={entry} book={book} />
        <ProgressForm {...props} entry={deferredEntry} />
      </Card>
      <ReadingActions {...props} entry={deferredEntry} />
    </>
  );
}

const ReadingActions = memo(function ReadingActions(props: EntryEditorProps): ReactElement {
  return (
    <>
      <PageOverflowBanner {...props} />
      <ButtonRow>
        <TimerButton grow variant="quiet" entryId={props.entry.id} />
        <LogMinutesButton {...props} />
      </ButtonRow>
      <FinishBookButton {...props} />
    </>
  );
});
