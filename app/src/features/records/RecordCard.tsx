import { getPageCount } from '@reading-habit/core/log/rules';
import { getFormatFields } from '@reading-habit/core/records/audio';
import { BOOK_FORMATS, type BookFormat } from '@reading-habit/core/records/fields';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Headphones from 'lucide-react-native/icons/headphones';
import Tag from 'lucide-react-native/icons/tag';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { Divider } from '../../ui/Divider';
import { formatDuration } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { spacing } from '../../ui/tokens';
import type { EntryEditorProps, EntryViewProps } from '../log/entryProps';
import { formatEntryDates } from '../log/logText';
import { messages as logMessages } from '../log/messages';
import { PageCountSheet } from '../log/PageCountSheet';
import { saveEdit } from '../log/saveEdit';
import { AudioLengthSheet } from './AudioLengthSheet';
import { DatesSheet } from './DatesSheet';
import { messages } from './messages';
import { RatingRow } from './RatingRow';
import { TagsSheet } from './TagsSheet';

const SHEETS = {
  audioLength: AudioLengthSheet,
  pageCount: PageCountSheet,
  dates: DatesSheet,
  tags: TagsSheet,
};

/** The private details of one read: its rating, format, length, dates and tags. */
export const RecordCard = memo(function RecordCard(props: EntryEditorProps): ReactElement {
  const { logStore, entry } = props;
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const isStarted = entry.status !== 'want';
  const isAudiobook = entry.format === 'audiobook';

  async function saveFormat(format: BookFormat | null = null): Promise<void> {
    const isSaved = await saveEdit(() =>
      logStore.updateEntry(entry.id, (current) => getFormatFields(current, format)),
    );
    if (isSaved && format === 'audiobook' && !entry.audioLengthMinutes) setSheetName('audioLength');
  }

  return (
    <Card style={styles.card}>
      {isStarted && (
        <>
          <RatingRow {...props} />
          <Divider />
        </>
      )}
      <ChipGroup
        label={messages.format}
        hideLabel
        options={BOOK_FORMATS}
        getLabel={(format) => messages.formats[format]}
        value={entry.format ?? undefined}
        onChange={saveFormat}
      />
      <ListRow
        icon={isAudiobook ? Headphones : BookOpen}
        title={messages.length}
        subtitle={formatLength(props) ?? messages.notSet}
        onPress={() => setSheetName(isAudiobook ? 'audioLength' : 'pageCount')}
      />
      {isStarted && (
        <ListRow
          icon={Calendar}
          title={messages.dates}
          subtitle={formatEntryDates(entry) || messages.notSet}
          onPress={() => setSheetName('dates')}
        />
      )}
      <ListRow
        icon={Tag}
        title={messages.tags}
        subtitle={entry.tags.join(', ') || messages.notSet}
        onPress={() => setSheetName('tags')}
      />
      {OpenSheet && <OpenSheet {...props} onClose={() => setSheetName(null)} />}
    </Card>
  );
});

function formatLength({ entry, book }: EntryViewProps): string | null {
  if (entry.format === 'audiobook') {
    return entry.audioLengthMinutes ? formatDuration(entry.audioLengthMinutes) : null;
  }
  const pageCount = getPageCount(entry, book);
  return pageCount ? logMessages.pages(pageCount) : null;
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingVertical: spacing.sm } });
