import type { BookSummary } from '@reading-habit/core/books/contract';
import type { Post, SharedPrivateBook } from '@reading-habit/core/posts/contract';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReader } from '../../services/hooks';
import { BookCover } from '../../ui/BookCover';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useGrowStyle } from '../../ui/useGrowStyle';
import { openBook } from '../books/navigation';
import { addToWantList } from '../log/addToWantList';
import { messages } from './messages';

const COVER_WIDTH = 40;
const LINK_MIN_WIDTH = 150;

/** A catalogue book leads to its page. A shared private book has none. */
export function LinkedBook({ post: { book, privateBook } }: { post: Post }): ReactElement | null {
  const styles = useStyles();
  const growStyle = useGrowStyle(LINK_MIN_WIDTH);
  if (privateBook) {
    return (
      <View style={[styles.panel, styles.summary]}>
        <CoverAndTitle book={{ ...privateBook, id: privateBook.title }} />
      </View>
    );
  }
  if (!book) return null;
  return (
    <Row wrap justify="flex-end" style={styles.panel}>
      <Touchable onPress={() => openBook(book.id)} style={[styles.summary, growStyle]}>
        <CoverAndTitle book={book} />
      </Touchable>
      <WantToReadTag book={book} />
    </Row>
  );
}

function CoverAndTitle({ book }: { book: SharedPrivateBook & { id: string } }): ReactElement {
  return (
    <>
      <BookCover book={book} width={COVER_WIDTH} />
      <Column grow>
        <Text variant="heading" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {book.authors.join(', ')}
        </Text>
      </Column>
    </>
  );
}

const WantToReadTag = observer(function WantToReadTag({
  book,
}: {
  book: BookSummary;
}): ReactElement | null {
  const styles = useStyles();
  const logStore = useReader()?.logStore;
  if (!logStore) return null;
  if (logStore.getLatestEntry(book.id)) {
    return <Tag tone="neutral" icon={Check} label={messages.inLog} />;
  }
  return (
    <Touchable onPress={() => addToWantList(logStore, book)} style={styles.tagButton}>
      <Tag label={messages.wantToRead} />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, spacing, radius, layout }) => ({
  panel: { padding: spacing.sm, borderRadius: radius.md, backgroundColor: colors.background },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tagButton: { justifyContent: 'center', minHeight: layout.touchTarget },
}));
