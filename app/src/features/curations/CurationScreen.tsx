import type { Curation } from '@reading-habit/core/curations/contract';
import { Image } from 'expo-image';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { formatTimestamp } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { BookRow } from '../books/BookRow';
import { joinDetails } from '../books/bookText';
import { FinishedProgress } from '../books/FinishedProgress';
import { ReadingStatusTag } from '../books/ReadingStatusTag';
import { SaveAsRoadmapButton } from '../roadmaps/SaveAsRoadmapButton';
import { messages } from './messages';
import { openCurationEditor, shareCurationLink } from './navigation';
import { useCoverSource } from './useCoverSource';

export function CurationScreen({ curation }: { curation: Curation }): ReactElement {
  const { id, title, note, books, status, publishedAt } = curation;
  const styles = useStyles();
  const coverSource = useCoverSource(curation);
  const isEditor = useAccount()?.role === 'editor';
  const publishedDate = publishedAt === null ? null : formatTimestamp(publishedAt, 'long');
  return (
    <Screen
      hideTitle
      title={title}
      actions={
        <>
          {status === 'published' && (
            <IconButton
              icon={Share}
              label={messages.share}
              onPress={() => shareCurationLink(id, title)}
            />
          )}
          {isEditor && (
            <IconButton
              icon={Pencil}
              label={messages.editor.edit}
              onPress={() => openCurationEditor(id)}
            />
          )}
        </>
      }
    >
      {status === 'draft' && <Banner message={messages.draftNotice} />}
      {coverSource && <Image source={coverSource} accessibilityLabel="" style={styles.photo} />}
      <Column gap="xs">
        <Text variant="overline" color="muted">
          {messages.fromEditors}
        </Text>
        <Text variant="display" headingLevel={1}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails([messages.bookCount(books.length), publishedDate])}
        </Text>
      </Column>
      {note ? <Text variant="prose">{note}</Text> : null}
      <FinishedProgress books={books} />
      {books.length > 0 && <SaveAsRoadmapButton title={title} books={books} />}
      <Divider />
      {books.map((book) => (
        <BookRow key={book.id} book={book} trailing={<ReadingStatusTag bookId={book.id} />} />
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  photo: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radius.lg,
    backgroundColor: colors.line,
  },
}));
