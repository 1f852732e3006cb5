import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { resolveServerUrl } from '../device/serverUrl';
import { COVER_TEXT_COLOR, getCoverColor } from './coverColors';
import { fitFontSize, getCoverTitle, getSurname } from './coverText';
import { fontFamily, strongFont } from './tokens';

const HEIGHT_RATIO = 1.5;
const TITLE_MAX_LINES = 4;
const AUTHOR_MAX_LINES = 2;
/** A narrower cover shows the author's surname alone. */
const FULL_NAME_MIN_WIDTH = 72;

interface BookCoverProps {
  book: { id: string; title: string; authors: readonly string[]; coverUrl?: string | null };
  /** From 36 to 160. The height is 1.5 times the width. */
  width: number;
}

/**
 * A drawn cover, under the book's picture if it has one, so a slow or broken picture leaves no gap.
 * Decorative: the title beside it, or the control around it, carries the accessible name.
 */
export const BookCover = memo(function BookCover({ book, width }: BookCoverProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>();
  const cornerRadius = Math.max(3, width * 0.055);
  const corners = {
    borderRadius: cornerRadius / 2,
    borderTopRightRadius: cornerRadius,
    borderBottomRightRadius: cornerRadius,
  };
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        corners,
        { width, height: width * HEIGHT_RATIO, backgroundColor: getCoverColor(book.id) },
      ]}
    >
      <View style={[styles.face, corners, { paddingLeft: width * 0.04 }]}>
        <CoverText
          title={getCoverTitle(book.title)}
          author={book.authors[0] ?? ''}
          coverWidth={width}
        />
        {book.coverUrl && book.coverUrl !== failedUrl ? (
          <Image
            source={resolveServerUrl(book.coverUrl)}
            recyclingKey={book.id}
            accessibilityLabel=""
            onError={() => setFailedUrl(book.coverUrl)}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        <View style={styles.spine} />
      </View>
    </View>
  );
});

interface CoverTextProps {
  title: string;
  author: string;
  coverWidth: number;
}

const CoverText = memo(function CoverText({
  title,
  author,
  coverWidth,
}: CoverTextProps): ReactElement {
  const width = coverWidth * 0.84;
  const authorName = coverWidth < FULL_NAME_MIN_WIDTH ? getSurname(author) : author;
  const titleSize = fitFontSize(title, {
    width,
    maxLines: TITLE_MAX_LINES,
    minFontSize: coverWidth * 0.075,
    maxFontSize: coverWidth * 0.15,
  });
  const authorSize = fitFontSize(authorName, {
    width,
    maxLines: AUTHOR_MAX_LINES,
    minFontSize: coverWidth * 0.06,
    maxFontSize: Math.min(coverWidth * 0.1, titleSize * 0.8),
  });
  return (
    <>
      <Text
        allowFontScaling={false}
        numberOfLines={TITLE_MAX_LINES}
        style={[
          styles.text,
          styles.title,
          { width, fontSize: titleSize, lineHeight: titleSize * 1.28 },
        ]}
      >
        {title}
      </Text>
      <View style={[styles.rule, { marginVertical: coverWidth * 0.07 }]} />
      <Text
        allowFontScaling={false}
        numberOfLines={AUTHOR_MAX_LINES}
        style={[styles.text, { width, fontSize: authorSize, lineHeight: authorSize * 1.35 }]}
      >
        {authorName}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  cover: { boxShadow: '0 2px 6px rgba(22, 20, 15, 0.22)' },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: '4%',
    backgroundColor: 'rgba(0, 0, 0, 0.24)',
  },
  text: {
    fontFamily: fontFamily.serif,
    color: COVER_TEXT_COLOR,
    textAlign: 'center',
    userSelect: 'none',
  },
  title: strongFont.serif,
  rule: { width: '28%', height: 1, opacity: 0.6, backgroundColor: COVER_TEXT_COLOR },
});
