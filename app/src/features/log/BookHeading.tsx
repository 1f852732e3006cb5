import type { BookSummary } from '@reading-habit/core/books/contract';
import { memo, type ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { Text, type TextProps } from '../../ui/Text';

interface BookHeadingProps extends Pick<TextProps, 'variant' | 'numberOfLines' | 'headingLevel'> {
  book: BookSummary;
}

/** A book's title over its authors. The text props apply to the title. */
export const BookHeading = memo(function BookHeading({
  book,
  ...titleProps
}: BookHeadingProps): ReactElement {
  return (
    <Column>
      <Text {...titleProps}>{book.title}</Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {book.authors.join(', ')}
      </Text>
    </Column>
  );
});
