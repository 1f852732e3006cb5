import { sortReadsBy } from '@reading-habit/core/records/query';
import type { Read } from '@reading-habit/core/records/rules';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { BookCover } from '../../ui/BookCover';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { messages } from './messages';

/** Leads to the year in review, which needs a finished book. */
export function YearInReviewCard({
  year,
  finishedReads,
}: {
  year: number;
  finishedReads: readonly Read[];
}): ReactElement | null {
  const [favourite] = sortReadsBy(finishedReads, 'rating');
  if (!favourite) return null;
  return (
    <Card onPress={() => router.push({ pathname: '/year-in-review/[year]', params: { year } })}>
      <Row gap="lg">
        <BookCover book={favourite.book} width={44} />
        <Column grow>
          <Text variant="heading">{messages.review(year)}</Text>
          <Text variant="caption" color="muted">
            {messages.reviewTeaser}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Row>
    </Card>
  );
}
