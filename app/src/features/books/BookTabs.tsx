import type { BookDetail } from '@reading-habit/core/bookDetail/contract';
import type { BookSummary } from '@reading-habit/core/books/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { List, type ListProps } from '../../ui/List';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { BookRoadmaps } from '../companions/BookRoadmaps';
import { useBookPostListProps } from '../posts/useBookPostListProps';
import { useReviewListProps } from '../reviews/useReviewListProps';
import { useThoughtListProps } from '../thoughts/useThoughtListProps';
import { BookFactRow } from './BookFactRow';
import { listBookFacts } from './bookFacts';
import { messages } from './messages';
import { SubjectChips } from './SubjectChips';

const TABS = [
  { value: 'reviews', label: messages.tabs.reviews },
  { value: 'thoughts', label: messages.tabs.thoughts },
  { value: 'posts', label: messages.tabs.posts },
  { value: 'about', label: messages.tabs.about },
] as const;

interface BookTabsProps {
  book: BookSummary;
  detail?: BookDetail;
  /** The sections that scroll above the tabs. */
  header: ReactNode;
  /** Called on pull to refresh, which also refreshes the selected tab. */
  onRefreshHeader: () => void;
}

/** The tabs share one `List`, so that switching between them keeps the scroll position. */
export function BookTabs({ book, detail, header, onRefreshHeader }: BookTabsProps): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('reviews');
  const reviewListProps = useReviewListProps(book.id, detail?.reviewCount);
  const thoughtListProps = useThoughtListProps(book.id, { enabled: tab === 'thoughts' });
  const postListProps = useBookPostListProps(book.id, { enabled: tab === 'posts' });

  function renderList<Item>(listProps: ListProps<Item>): ReactElement {
    return (
      <List
        {...listProps}
        getItemType={() => tab}
        header={
          <>
            {header}
            <SegmentedControl
              label={messages.tabs.label}
              options={TABS}
              value={tab}
              onChange={setTab}
            />
            {listProps.header}
          </>
        }
        onRefresh={() => {
          onRefreshHeader();
          return listProps.onRefresh?.();
        }}
      />
    );
  }

  switch (tab) {
    case 'reviews':
      return renderList(reviewListProps);
    case 'thoughts':
      return renderList(thoughtListProps);
    case 'posts':
      return renderList(postListProps);
    case 'about':
      return renderList({
        header: <SubjectChips subjects={book.subjects} />,
        items: listBookFacts(book, detail?.otherTitles),
        renderItem: (fact) => <BookFactRow {...fact} />,
        getKey: (fact) => fact.label,
        empty: messages.noFacts,
        footer: <BookRoadmaps bookId={book.id} />,
      });
  }
}
