import { getPageCount } from '@reading-habit/core/log/rules';
import { getAudioLengthFields } from '@reading-habit/core/records/audio';
import type { ReactElement } from 'react';
import type { EntrySheetProps } from '../log/entryProps';
import { FieldSheet } from '../log/FieldSheet';
import { DurationField } from './DurationField';
import { toDurationText } from './durationText';
import { audioLengthFieldSchema } from './forms';
import { messages } from './messages';

export function AudioLengthSheet({
  logStore,
  entry,
  book,
  onClose,
}: EntrySheetProps): ReactElement {
  function saveLength(minutes: number | null): Promise<void> {
    return logStore.updateEntry(entry.id, (current) =>
      getAudioLengthFields(current, minutes, getPageCount(current, book)),
    );
  }

  return (
    <FieldSheet
      title={messages.audioLength}
      Input={DurationField}
      inputProps={{ label: messages.length, hint: messages.audioLengthHint }}
      initialText={toDurationText(entry.audioLengthMinutes)}
      schema={audioLengthFieldSchema}
      onSave={saveLength}
      onClose={onClose}
    />
  );
}
